import { buildAttachment } from '../../dev/builders';
import { JPEG_BYTES, PDF_BYTES, PNG_BYTES } from '../../test/pickedFiles';

import { getAttachmentExportName, parseAttachmentFile } from './attachment';

test.each([
  ['application/pdf', PDF_BYTES],
  ['image/jpeg', JPEG_BYTES],
  ['image/png', PNG_BYTES],
])('detects %s from the header, whatever the name', (mimeType, header) => {
  expect(parseAttachmentFile('scan.docx', 100, header).mimeType).toBe(mimeType);
});

test('accepts a file of exactly 25 MB', () => {
  expect(parseAttachmentFile('scan.pdf', 26_214_400, PDF_BYTES).byteCount).toBe(26_214_400);
});

test.each([
  ['attachmentEmpty', 0, new Uint8Array()],
  ['attachmentTypeUnsupported', 100, new TextEncoder().encode('<html>')],
  ['attachmentTypeUnsupported', 2, JPEG_BYTES.slice(0, 2)],
  ['attachmentTooLarge', 26_214_401, PDF_BYTES],
])('throws %s for a file of %i bytes', (code, byteCount, header) => {
  expect(() => parseAttachmentFile('scan.pdf', byteCount, header)).toThrow(
    expect.objectContaining({ code, values: { name: 'scan.pdf' } }),
  );
});

test('gives a display name to a file without a name', () => {
  expect(parseAttachmentFile(' ', 100, PDF_BYTES).displayName).toBe('Certday.pdf');
});

test('truncates the display name to the length that a backup accepts', () => {
  expect(parseAttachmentFile('a'.repeat(300), 100, PDF_BYTES).displayName).toHaveLength(255);
});

test.each([
  ['gas-record.PDF', 'gas-record.pdf'],
  ['Flat 1/2 [rear].pdf', 'Flat 1 2 rear.pdf'],
  ['../../certday.db', 'certday.db.pdf'],
  ['scan.jpg', 'scan.pdf'],
  ['Scan 9.1.27', 'Scan 9.1.27.pdf'],
])('exports the PDF "%s" as "%s"', (displayName, expectedName) => {
  expect(getAttachmentExportName(buildAttachment({ displayName }))).toBe(expectedName);
});
