import {
  buildAttachment,
  buildChecklistItem,
  buildInspection,
  buildPhoto,
  buildProperty,
  buildUnit,
} from '../dev/builders';
import type { FakeDevice } from '../dev/fakes/fakeDevice';
import type { Inspection } from '../src/domain/inspection';

interface MediaRecordOptions extends Partial<Inspection> {
  photoCount?: number;
  attachmentCount?: number;
}

/** One inspection of a unit, by default a draft, with one item. Ids end in 1, 2, 3 and so on. */
export function buildMediaRecords({
  photoCount = 0,
  attachmentCount = 0,
  ...inspection
}: MediaRecordOptions = {}) {
  return {
    properties: [buildProperty()],
    units: [buildUnit()],
    inspections: [buildInspection({ state: 'draft', unitId: 'unit-1', ...inspection })],
    checklistItems: [buildChecklistItem({ result: 'pass' })],
    photos: Array.from({ length: photoCount }, (_, index) =>
      buildPhoto({ id: `photo-${index + 1}` }),
    ),
    attachments: Array.from({ length: attachmentCount }, (_, index) =>
      buildAttachment({ id: `attachment-${index + 1}` }),
    ),
  };
}

export function listStoredFileUris({ fileSystem }: FakeDevice) {
  return fileSystem.listFileUris(fileSystem.documentDirectoryUri);
}

export function listCacheFileUris({ fileSystem }: FakeDevice) {
  return fileSystem.listFileUris(fileSystem.cacheDirectoryUri);
}
