import { printToFileAsync } from 'expo-print';

import { buildNativeError, mockFullDiskOnce, setPlatform } from '../../../test/nativeModules';

import { expoPdfPrinter } from './expoPdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HTML = '<!doctype html><html><head></head><body>Gas safety</body></html>';
const JOB = { html: HTML, pageWidth: 595, pageHeight: 842, pageMargin: 40 };
const PDF_URI = 'file:///cache/Print/1.pdf';

function hangNextJob() {
  printToFileAsync.mockReturnValueOnce(new Promise(jest.fn()));
}

beforeEach(() => {
  jest.useFakeTimers();
  printToFileAsync.mockReset().mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
});

test('ios: sets the margins with the option alone', async () => {
  setPlatform('ios');

  await expoPdfPrinter.printToFile(JOB);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: HTML,
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('android: sets the margins with CSS alone, at a fixed text size', async () => {
  setPlatform('android');

  await expoPdfPrinter.printToFile(JOB);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<!doctype html><html><head><style>@page { margin: 40pt; }</style></head><body>Gas safety</body></html>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('starts a job only when the previous one has finished', async () => {
  let finishFirstJob;
  printToFileAsync.mockReturnValueOnce(new Promise((resolve) => (finishFirstJob = resolve)));

  const jobs = [expoPdfPrinter.printToFile(JOB), expoPdfPrinter.printToFile(JOB)];
  await jest.advanceTimersByTimeAsync(1000);
  const startedCount = printToFileAsync.mock.calls.length;
  finishFirstJob({ uri: 'file:///cache/Print/0.pdf' });

  expect(startedCount).toBe(1);
  expect(await Promise.all(jobs)).toEqual(['file:///cache/Print/0.pdf', PDF_URI]);
});

test('fails a hung job after two minutes and runs the next', async () => {
  hangNextJob();

  const results = Promise.allSettled([JOB, JOB].map((job) => expoPdfPrinter.printToFile(job)));
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await results).toMatchObject([{ reason: { code: 'printFailed' } }, { value: PDF_URI }]);
});

test('leaves no timer after a job', async () => {
  await expoPdfPrinter.printToFile(JOB);

  expect(jest.getTimerCount()).toBe(0);
});

test('reports a native failure as printFailed', async () => {
  printToFileAsync.mockRejectedValue(buildNativeError('ERR_PDF_NOT_RENDERED'));

  await expect(expoPdfPrinter.printToFile(JOB)).rejects.toHaveProperty('code', 'printFailed');
});

test('reports a failure on a full disk as storageFull', async () => {
  printToFileAsync.mockRejectedValue(buildNativeError('ERR_PDF_SAVING'));
  mockFullDiskOnce();

  await expect(expoPdfPrinter.printToFile(JOB)).rejects.toHaveProperty('code', 'storageFull');
});
