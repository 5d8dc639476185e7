// Path separators, characters that Windows or Android's URI parser rejects, and control characters.
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|[\]{}^`#%\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

// File systems allow 255 bytes a name. The remainder is for a suffix and an extension.
const MAX_NAME_PART_BYTES = 70;

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Makes user text safe as part of a file name. Three parts and an extension fit in one name. */
function sanitizeFileNamePart(text: string): string {
  const safeText = text.replace(UNSAFE_CHARACTER_PATTERN, ' ').replace(/\s+/g, ' ');
  let namePart = '';
  for (const character of safeText) {
    if (countUtf8Bytes(namePart + character) > MAX_NAME_PART_BYTES) break;
    namePart += character;
  }
  return namePart.replace(/^[. ]+|[. ]+$/g, '');
}

/** Joins sanitized parts: `Gas safety - Alder House Flat 2 - 2027-01-09.pdf`. */
export function createFileName(parts: readonly string[], extension: string): string {
  const baseName = parts.map(sanitizeFileNamePart).filter(Boolean).join(' - ');
  return `${baseName || 'Certday'}.${extension}`;
}

/** Numbers a name that is taken (`Report (2).pdf`), ignoring case, and adds it to `usedNames`. */
export function reserveUniqueFileName(fileName: string, usedNames: Set<string>): string {
  let uniqueName = fileName;
  for (let number = 2; usedNames.has(uniqueName.toLowerCase()); number += 1) {
    uniqueName = fileName.replace(/(\.[^./]*)?$/, ` (${number})$1`);
  }
  usedNames.add(uniqueName.toLowerCase());
  return uniqueName;
}
