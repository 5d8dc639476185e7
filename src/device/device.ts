import type { ComponentType } from 'react';

import type { DatePicker } from './datePicker';
import type { DocumentPicker, FileViewer, PdfPrinter } from './documents';
import type { FileSystem } from './fileSystem';
import type { ImagePicker, ImageResizer, ImageViewProps } from './images';
import type { KeyValueStore } from './keyValueStore';
import type { ReminderScheduler } from './reminderScheduler';
import type { DirectoryExporter, MailComposer, ShareSheet } from './sharing';
import type { SqlConnection } from './sqlConnection';
import type { System } from './system';

/** Every phone capability that the app uses. The entry point passes it to `App`. */
export interface Device {
  openSqlConnection(): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  fileSystem: FileSystem;
  reminderScheduler: ReminderScheduler;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  ImageView: ComponentType<ImageViewProps>;
  pdfPrinter: PdfPrinter;
  fileViewer: FileViewer;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  /** Null on iOS, whose share sheet has "Save to Files". */
  directoryExporter: DirectoryExporter | null;
  mailComposer: MailComposer;
  datePicker: DatePicker;
  system: System;
}
