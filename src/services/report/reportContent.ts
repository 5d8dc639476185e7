import type { FileSystem } from '../../device/fileSystem';
import { type CalendarDate, getToday } from '../../domain/dates';
import { AppError } from '../../domain/errors';
import type { Landlord } from '../../domain/landlord';
import type { Photo } from '../../domain/photo';
import type { InspectionRecord } from '../../domain/records';
import type { Db } from '../../storage/database';
import { findInspectionRecord } from '../../storage/inspectionRecord';
import { readChain } from '../../storage/inspectionRepository';
import { getLandlord } from '../../storage/landlordRepository';
import { getStoredFileUri } from '../../storage/storedFiles';
import type { Services } from '../services';

/** Everything that a report prints. It has no tenant details, because other units may get it. */
export interface ReportContent extends Omit<InspectionRecord, 'unit'> {
  unitLabel: string | null;
  landlord: Landlord;
  /** The inspection date of the complete record that replaced this one. */
  renewedDate: CalendarDate | null;
  /** A photo whose file is missing has no entry. */
  base64ByPhotoId: Map<string, string>;
  today: CalendarDate;
}

export async function getInspectionRecord(db: Db, id: string): Promise<InspectionRecord> {
  const record = await findInspectionRecord(db, id);
  if (!record) throw new AppError('recordNotFound', `Inspection not found: id=${id}`);
  return record;
}

// Follows the one chain: reading the portfolio for each report would make an audit pack quadratic.
async function findRenewedDate(db: Db, inspectionId: string): Promise<CalendarDate | null> {
  const chain = await readChain(db, inspectionId);
  const laterRecords = chain.slice(chain.findIndex(({ id }) => id === inspectionId) + 1);
  return laterRecords.find(({ state }) => state === 'complete')?.inspectionDate ?? null;
}

async function readPhotoFiles(
  fileSystem: FileSystem,
  photos: readonly Photo[],
): Promise<Map<string, string>> {
  const base64ByPhotoId = new Map<string, string>();
  for (const { id, fileName } of photos) {
    const uri = getStoredFileUri(fileSystem, { directory: 'photos', fileName });
    if ((await fileSystem.getFileSize(uri)) !== null) {
      base64ByPhotoId.set(id, await fileSystem.readBase64(uri));
    }
  }
  return base64ByPhotoId;
}

export async function readReportContent(
  { device, database }: Services,
  inspectionId: string,
): Promise<ReportContent> {
  const { unit, ...rows } = await database.read(async (db) => ({
    ...(await getInspectionRecord(db, inspectionId)),
    landlord: await getLandlord(db),
    renewedDate: await findRenewedDate(db, inspectionId),
  }));
  return {
    ...rows,
    unitLabel: unit?.label ?? null,
    base64ByPhotoId: await readPhotoFiles(device.fileSystem, rows.photos),
    today: getToday(),
  };
}
