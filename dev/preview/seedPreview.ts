import { type CalendarDate, getToday } from '../../src/domain/dates';
import type { Records } from '../../src/domain/records';
import { createEmptyRecords } from '../builders';
import type { FakeDevice } from '../fakes/fakeDevice';
import { createGeneratedPortfolio } from '../sample/generatedPortfolio';
import { createLongTextPortfolio } from '../sample/longTextPortfolio';
import { createSamplePortfolio } from '../sample/samplePortfolio';
import { seedDevice } from '../seedDevice';

import { drawSamplePhotos } from './samplePhotos';

const DATA_SETS = {
  empty: createEmptyRecords,
  sample: createSamplePortfolio,
  long: createLongTextPortfolio,
  usual: (today: CalendarDate): Records => createGeneratedPortfolio(10, today),
  large: (today: CalendarDate): Records => createGeneratedPortfolio(100, today),
};

export type DataSetName = keyof typeof DATA_SETS;

const SAMPLE_CERTIFICATE = new TextEncoder().encode(
  '<body style="font-family: sans-serif; padding: 24px"><h2>Sample certificate</h2><hr><p>The engineer’s own PDF shows here.</p></body>',
);

/** Without a data set, the device stays as on first launch. */
export async function seedPreview(device: FakeDevice, dataSetName: string | null): Promise<void> {
  if (dataSetName === null) {
    device.reminderScheduler.permission = 'askable';
    return;
  }
  const createRecords = new Map(Object.entries(DATA_SETS)).get(dataSetName);
  if (!createRecords) throw new Error(`Unknown data set: data=${dataSetName}`);

  const photos = await drawSamplePhotos();
  await seedDevice(device, createRecords(getToday()), (file, fileIndex) =>
    file.directory === 'photos'
      ? (photos[fileIndex % photos.length] ?? new Uint8Array())
      : SAMPLE_CERTIFICATE,
  );
}
