import type {
  DocumentPicker,
  PdfPrinter,
  PickedDocument,
  PrintJob,
} from '../../src/device/documents';
import { AppError } from '../../src/domain/errors';

import type { FakeFileSystem } from './fakeFileSystem';

/** The "PDF" that it writes holds the job's HTML. */
export class FakePdfPrinter implements PdfPrinter {
  isFailing = false;
  readonly jobs: PrintJob[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async printToFile(job: PrintJob): Promise<string> {
    if (this.isFailing) throw new AppError('printFailed', 'Print job failed: isFailing=true');
    this.jobs.push(job);
    return this.fileSystem.addCacheFile('pdf', new TextEncoder().encode(job.html));
  }
}

interface SelectedDocument {
  name: string;
  bytes: Uint8Array;
}

export class FakeDocumentPicker implements DocumentPicker {
  /** Stands for the user's choice. By default the user cancels. */
  selectDocument: (mimeTypes: readonly string[]) => Promise<SelectedDocument | null> = async () =>
    null;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async pickDocument(mimeTypes: readonly string[]): Promise<PickedDocument | null> {
    const selection = await this.selectDocument(mimeTypes);
    if (!selection) return null;
    const { name, bytes } = selection;
    return { uri: this.fileSystem.addCacheFile('tmp', bytes), name };
  }
}
