import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { AppError } from '../../domain/errors';
import { TaskQueue } from '../../domain/taskQueue';
import type { PdfPrinter, PrintJob } from '../documents';

import { classifyWriteError } from './nativeErrors';

const PRINT_TIMEOUT_MS = 120_000;

// Concurrent jobs hang.
const printQueue = new TaskQueue();

/** iOS honors only the `margins` option, and Android only the CSS page margin. */
function createPrintOptions(job: PrintJob): FilePrintOptions {
  const { html, pageWidth: width, pageHeight: height, pageMargin: margin } = job;
  if (Platform.OS === 'ios') {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return { html, width, height, margins };
  }
  return {
    html: html.replace('</head>', `<style>@page { margin: ${margin}pt; }</style></head>`),
    width,
    height,
    // By default the print view scales text by the phone's font size setting.
    textZoom: 100,
  };
}

async function runPrintJob(job: PrintJob): Promise<string> {
  // A job never settles when the system terminates its web view.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Timed out: timeoutMs=${PRINT_TIMEOUT_MS}`)),
      PRINT_TIMEOUT_MS,
    );
  });

  try {
    const { uri } = await Promise.race([printToFileAsync(createPrintOptions(job)), timeout]);
    return uri;
  } catch (cause) {
    const message = `Print job failed: htmlLength=${job.html.length}`;
    throw classifyWriteError(cause, new AppError('printFailed', message, { cause }));
  } finally {
    clearTimeout(timer);
  }
}

export const expoPdfPrinter: PdfPrinter = {
  printToFile: (job) => printQueue.run(() => runPrintJob(job)),
};
