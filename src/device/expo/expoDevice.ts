import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Device } from '../device';

import { createDatePicker } from './expoDatePicker';
import { createDirectoryExporter } from './expoDirectoryExporter';
import { expoDocumentPicker } from './expoDocumentPicker';
import { expoFileSystem } from './expoFileSystem';
import { createFileViewer } from './expoFileViewer';
import { expoImagePicker } from './expoImagePicker';
import { expoImageResizer } from './expoImageResizer';
import { ExpoImageView } from './ExpoImageView';
import { expoMailComposer } from './expoMailComposer';
import { expoPdfPrinter } from './expoPdfPrinter';
import { createReminderScheduler } from './expoReminderScheduler';
import { expoShareSheet } from './expoShareSheet';
import { createSqlConnectionOpener } from './expoSqlConnection';
import { expoSystem } from './expoSystem';

export function createExpoDevice(): Device {
  return {
    openSqlConnection: createSqlConnectionOpener(),
    keyValueStore: AsyncStorage,
    fileSystem: expoFileSystem,
    reminderScheduler: createReminderScheduler(),
    imagePicker: expoImagePicker,
    imageResizer: expoImageResizer,
    ImageView: ExpoImageView,
    pdfPrinter: expoPdfPrinter,
    fileViewer: createFileViewer(),
    documentPicker: expoDocumentPicker,
    shareSheet: expoShareSheet,
    directoryExporter: createDirectoryExporter(),
    mailComposer: expoMailComposer,
    datePicker: createDatePicker(),
    system: expoSystem,
  };
}
