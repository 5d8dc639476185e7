import type { Device } from '../../src/device/device';
import type { ImageResizer } from '../../src/device/images';
import type { SqlConnection } from '../../src/device/sqlConnection';

import { FakeDocumentPicker, FakePdfPrinter } from './fakeDocuments';
import { FakeFileSystem } from './fakeFileSystem';
import { FakeImagePicker, FakeImageResizer } from './fakeImages';
import { FakeKeyValueStore } from './fakeKeyValueStore';
import { FakeReminderScheduler } from './fakeReminderScheduler';
import { type FakeDirectoryExporter, FakeMailComposer, FakeShareSheet } from './fakeSharing';
import { FakeSqlConnection } from './fakeSqlConnection';
import { FakeSystem } from './fakeSystem';
import { FakeCalendar, FakeDocumentView, FakeImageView } from './fakeViews';

/** A phone in memory that behaves like iOS. Its data outlives an `App`, so tests can restart. */
export class FakeDevice implements Device {
  readonly sqlConnection = new FakeSqlConnection();
  readonly keyValueStore = new FakeKeyValueStore();
  readonly fileSystem = new FakeFileSystem();
  readonly reminderScheduler = new FakeReminderScheduler();
  readonly imagePicker = new FakeImagePicker();
  readonly pdfPrinter = new FakePdfPrinter(this.fileSystem);
  readonly documentPicker = new FakeDocumentPicker(this.fileSystem);
  readonly shareSheet = new FakeShareSheet();
  readonly mailComposer = new FakeMailComposer();
  readonly system = new FakeSystem();

  imageResizer: ImageResizer = new FakeImageResizer(this.fileSystem);
  ImageView: Device['ImageView'] = FakeImageView;
  fileViewer: Device['fileViewer'] = { kind: 'inline', DocumentView: FakeDocumentView };
  datePicker: Device['datePicker'] = { kind: 'inline', Calendar: FakeCalendar };
  directoryExporter: FakeDirectoryExporter | null = null;

  async openSqlConnection(): Promise<SqlConnection> {
    return this.sqlConnection;
  }
}
