import type { SharedFile } from '../../src/device/documents';
import type {
  DirectoryExporter,
  MailComposer,
  MailDraft,
  MailOutcome,
  ShareSheet,
} from '../../src/device/sharing';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  /** Stands for the receiving app. */
  receiveFile: (file: SharedFile) => Promise<void> = () => Promise.resolve();

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
    await this.receiveFile(file);
  }
}

export class FakeDirectoryExporter implements DirectoryExporter {
  isCancelling = false;
  readonly exportedFiles: SharedFile[] = [];

  async exportFile(file: SharedFile): Promise<boolean> {
    if (!this.isCancelling) this.exportedFiles.push(file);
    return !this.isCancelling;
  }
}

export class FakeMailComposer implements MailComposer {
  outcome: MailOutcome = 'closed';
  readonly drafts: MailDraft[] = [];

  async composeMail(draft: MailDraft): Promise<MailOutcome> {
    if (this.outcome !== 'unavailable') this.drafts.push(draft);
    return this.outcome;
  }
}
