// Fails the Nth file, SQL or settings operation of a device, as SQLite's own tests do.
import type { FakeDevice } from '../dev/fakes/fakeDevice';

/**
 * - `error`: the operation rejects.
 * - `crash`: it writes half of its data, and neither it nor a later one returns.
 * - `short write`: it writes half of its data, and reports success.
 * - `full disk`: it and every later operation reject if they need space.
 */
export const FAULTS = ['error', 'crash', 'short write', 'full disk'] as const;
type Fault = (typeof FAULTS)[number];

interface Operation {
  run: () => Promise<unknown>;
  /** Only for operations that write data. */
  runHalf?: () => Promise<unknown>;
  needsSpace?: boolean;
}

const ATOMIC_FILE_METHODS = [
  'deleteDirectory',
  'listFileNames',
  'getFileSize',
  'getAvailableBytes',
  'readBytes',
  'readBase64',
  'readText',
  'moveFile',
  'deleteFile',
];

function takeHalf(data) {
  return data.slice(0, Math.floor(data.length / 2));
}

export class FaultInjector {
  /** Operations while this is false, such as opening the database, are not counted. */
  isArmed = false;
  /** Stays false when the work ends before it reaches `operationIndex`. */
  hasFired = false;
  readonly crashed: Promise<void>;
  private reportCrash: () => void;
  private operationCount = 0;

  constructor(
    private readonly fault: Fault,
    private readonly operationIndex: number,
  ) {
    this.crashed = new Promise((resolve) => {
      this.reportCrash = resolve;
    });
  }

  wrapDevice(device: FakeDevice) {
    const { sqlConnection, keyValueStore } = device;
    const executeSql = (sql, params) =>
      this.intercept({
        run: () => sqlConnection.executeSql(sql, params),
        needsSpace: /^(insert|update|delete|commit)/i.test(sql),
      });
    return {
      ...device,
      fileSystem: this.wrapFileSystem(device.fileSystem),
      openSqlConnection: async () => ({ executeSql }),
      keyValueStore: {
        ...this.wrapMethods(keyValueStore, ['getItem']),
        ...this.wrapMethods(keyValueStore, ['setItem'], { needsSpace: true }),
      },
    };
  }

  private wrapMethods(target, methodNames: string[], options = {}) {
    return Object.fromEntries(
      methodNames.map((name) => [
        name,
        (...args) => this.intercept({ run: () => target[name](...args), ...options }),
      ]),
    );
  }

  private wrapFileSystem(fileSystem: FakeDevice['fileSystem']) {
    const copyHalf = async (sourceUri, destinationUri) => {
      const writer = await fileSystem.openWriter(destinationUri);
      await writer.write(takeHalf(await fileSystem.readBytes(sourceUri)));
    };
    return {
      documentDirectoryUri: fileSystem.documentDirectoryUri,
      cacheDirectoryUri: fileSystem.cacheDirectoryUri,
      ...this.wrapMethods(fileSystem, ATOMIC_FILE_METHODS),
      ...this.wrapMethods(fileSystem, ['createDirectory'], { needsSpace: true }),
      writeText: (uri, text) =>
        this.interceptWrite((data) => fileSystem.writeText(uri, data), text),
      copyFile: (sourceUri, destinationUri) =>
        this.intercept({
          run: () => fileSystem.copyFile(sourceUri, destinationUri),
          runHalf: () => copyHalf(sourceUri, destinationUri),
          needsSpace: true,
        }),
      openReader: async (uri) => {
        const reader = await this.intercept({ run: () => fileSystem.openReader(uri) });
        return { ...reader, ...this.wrapMethods(reader, ['read', 'close']) };
      },
      openWriter: async (uri) => {
        const writer = await this.intercept({ run: () => fileSystem.openWriter(uri) });
        return {
          ...this.wrapMethods(writer, ['close']),
          write: (bytes) => this.interceptWrite(writer.write, bytes),
        };
      },
    };
  }

  private interceptWrite(write, data) {
    return this.intercept({
      run: () => write(data),
      runHalf: () => write(takeHalf(data)),
      needsSpace: true,
    });
  }

  private canAffect({ runHalf, needsSpace = false }: Operation) {
    if (this.fault === 'short write') return runHalf !== undefined;
    return this.fault === 'full disk' ? needsSpace : true;
  }

  private async intercept(operation: Operation) {
    if (!this.isArmed || !this.canAffect(operation)) return operation.run();

    const isPermanent = this.fault === 'crash' || this.fault === 'full disk';
    const isTarget = this.operationCount === this.operationIndex;
    this.operationCount += 1;
    if (!isTarget && !(this.hasFired && isPermanent)) return operation.run();
    this.hasFired = true;

    if (this.fault === 'error') throw new Error(`Injected: operationIndex=${this.operationIndex}`);
    if (this.fault === 'full disk') throw new Error('ENOSPC (No space left on device)');
    if (isTarget) await operation.runHalf?.();
    if (this.fault === 'crash') {
      this.reportCrash();
      await new Promise(() => undefined);
    }
  }
}
