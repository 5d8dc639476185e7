/** @jest-environment node */
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { writeExtractionRules } from './withoutDeviceTransfer';

const resourceDirectory = mkdtempSync(join(tmpdir(), 'certday-'));

afterAll(() => rmSync(resourceDirectory, { recursive: true }));

test('excludes the directory of the database and photos from a device transfer', async () => {
  await writeExtractionRules(resourceDirectory);

  const xml = readFileSync(join(resourceDirectory, 'xml/data_extraction_rules.xml'), 'utf8');
  expect(xml.split('<device-transfer>')[1]).toContain('<exclude domain="file" path="."/>');
});
