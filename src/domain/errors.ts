type AppErrorCode =
  | 'storageFull'
  | 'databaseTooNew'
  | 'recordNotFound'
  | 'inspectionReadOnly'
  | 'cameraPermissionDenied'
  | 'photoLimitReached'
  | 'imageUnreadable'
  | 'attachmentLimitReached'
  | 'attachmentTooLarge'
  | 'attachmentTypeUnsupported'
  | 'attachmentEmpty'
  | 'fileMissing'
  | 'printFailed'
  | 'linkUnsupported'
  | 'archiveTooLarge'
  | 'backupUnverified'
  | 'backupUnreadable';

interface AppErrorOptions extends ErrorOptions {
  /** Values for the placeholders in the user-visible text of the code. */
  values?: Record<string, string | number>;
}

/** An expected failure. `message` is technical; `describeError` maps `code` to user text. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly values: Record<string, string | number>;

  constructor(code: AppErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
    this.values = options.values ?? {};
  }
}

// Neither platform nor SQLite reports a full disk with an error code that reaches JavaScript.
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|disk is full|enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof AppError && error.code === 'storageFull') return true;
  // Only the root cause counts: Drizzle's wrapper quotes the user's text in its message.
  return error.cause ? isStorageFullError(error.cause) : STORAGE_FULL_PATTERN.test(error.message);
}
