import type { SharedFile } from './documents';

export interface ShareSheet {
  /** Resolves whether or not the user shared. The receiver may read the file afterwards. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface DirectoryExporter {
  /** Copies the file to a directory that the user picks. Returns false on cancel. */
  exportFile(file: SharedFile): Promise<boolean>;
}

export interface MailDraft {
  recipients: string[];
  bccRecipients: string[];
  subject: string;
  body: string;
  attachmentUris: string[];
}

/** `closed` does not mean sent: Android reports `sent` even after Cancel. */
export type MailOutcome = 'closed' | 'cancelled' | 'unavailable';

export interface MailComposer {
  composeMail(draft: MailDraft): Promise<MailOutcome>;
}
