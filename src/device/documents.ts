import type { ComponentType } from 'react';

export interface SharedFile {
  uri: string;
  /** The file's name, which is also the last segment of `uri`. */
  name: string;
  mimeType: string;
}

export interface PrintJob {
  /**
   * A whole document, with a `<head>` and no `@page` margin of its own. Self-contained, because the
   * print view cannot load local files.
   */
  html: string;
  /** In points. */
  pageWidth: number;
  pageHeight: number;
  pageMargin: number;
}

export interface PdfPrinter {
  /** Returns the URI of a PDF in the cache directory. Rejects with `printFailed` or `storageFull`. */
  printToFile(job: PrintJob): Promise<string>;
}

export interface DocumentViewProps {
  file: SharedFile;
  onError: () => void;
}

/** iOS shows a PDF inside the app. Android hands it to another app. */
export type FileViewer =
  | { kind: 'inline'; DocumentView: ComponentType<DocumentViewProps> }
  | {
      kind: 'external';
      /** Returns false when no installed app opens the type. */
      openFile: (file: SharedFile) => Promise<boolean>;
    };

export interface PickedDocument {
  /** A copy in the cache directory. The caller moves or deletes it. */
  uri: string;
  name: string;
}

export interface DocumentPicker {
  /** Returns null on cancel. An empty `mimeTypes` allows every type. */
  pickDocument(mimeTypes: readonly string[]): Promise<PickedDocument | null>;
}
