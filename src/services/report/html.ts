/** Markup that is safe to embed. Only this module creates it. */
class Html {
  // Nested and joined once: a join at each level would copy a report's photos a dozen times.
  // The private field makes the type nominal, so a plain object cannot stand in for it.
  constructor(
    private readonly literals: readonly string[],
    private readonly values: readonly HtmlValue[] = [],
  ) {}

  appendTo(chunks: string[]): void {
    this.literals.forEach((literal, index) => {
      chunks.push(literal);
      appendValue(chunks, this.values[index] ?? null);
    });
  }

  toString(): string {
    const chunks: string[] = [];
    this.appendTo(chunks);
    return chunks.join('');
  }
}
export type { Html };

/** `null` and `false` render nothing, for conditional parts. */
export type HtmlValue = Html | string | number | null | false | HtmlValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function appendValue(chunks: string[], value: HtmlValue): void {
  if (value === null || value === false) return;
  if (value instanceof Html) {
    value.appendTo(chunks);
  } else if (Array.isArray(value)) {
    for (const item of value) appendValue(chunks, item);
  } else {
    chunks.push(escapeText(String(value)));
  }
}

/** Escapes every value that is not itself `Html`. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(literals, values);
}

/**
 * `base64` must come from `FileSystem.readBase64`, because it is not escaped: its alphabet has
 * nothing to escape, and the search would scan every character of every photo.
 */
export function createJpegDataUri(base64: string): Html {
  return new Html(['data:image/jpeg;base64,', base64]);
}
