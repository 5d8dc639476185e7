import type { Device } from '../../device/device';
import type { Attachment } from '../../domain/attachment';
import { groupBy } from '../../domain/collections';
import { type CalendarDate, getToday } from '../../domain/dates';
import { compareLatestFirst, type Delivery } from '../../domain/delivery';
import type { Landlord } from '../../domain/landlord';
import type { InspectionEntry, PropertyEntry } from '../../domain/portfolio';
import { listAllAttachments } from '../../storage/attachmentRepository';
import { getLandlord } from '../../storage/landlordRepository';
import { readPortfolio } from '../../storage/portfolioReader';
import { isAttachmentMissing } from '../attachments';
import type { Services } from '../services';

export interface AuditRecord {
  inspection: InspectionEntry;
  attachments: Attachment[];
  /** Attachments whose file is not on the phone, as after a light restore. */
  missingAttachments: Attachment[];
  deliveries: Delivery[];
}

export interface AuditContent {
  today: CalendarDate;
  property: PropertyEntry;
  landlord: Landlord;
  /** The complete inspections, newest first. */
  records: AuditRecord[];
}

async function createAuditRecord(
  device: Device,
  inspection: InspectionEntry,
  attachments: readonly Attachment[],
  deliveries: Delivery[],
): Promise<AuditRecord> {
  const record: AuditRecord = { inspection, attachments: [], missingAttachments: [], deliveries };
  for (const attachment of attachments) {
    const isMissing = await isAttachmentMissing(device, attachment);
    (isMissing ? record.missingAttachments : record.attachments).push(attachment);
  }
  return record;
}

/** Takes a fixed number of statements. Returns null when the property does not exist. */
export async function readAuditContent(
  { device, database }: Services,
  propertyId: string,
): Promise<AuditContent | null> {
  const { portfolio, landlord, attachments } = await database.read(async (db) => ({
    portfolio: await readPortfolio(db, getToday()),
    landlord: await getLandlord(db),
    attachments: await listAllAttachments(db),
  }));
  const property = portfolio.propertiesById.get(propertyId);
  if (!property) return null;

  const deliveries = [...portfolio.deliveries].sort(compareLatestFirst);
  const deliveriesByInspectionId = groupBy(deliveries, (row) => row.inspectionId);
  const attachmentsByInspectionId = groupBy(attachments, (row) => row.inspectionId);
  const records: AuditRecord[] = [];
  for (const inspection of property.inspections.filter(({ state }) => state === 'complete')) {
    const ownAttachments = attachmentsByInspectionId.get(inspection.id) ?? [];
    const ownDeliveries = deliveriesByInspectionId.get(inspection.id) ?? [];
    records.push(await createAuditRecord(device, inspection, ownAttachments, ownDeliveries));
  }
  return { today: portfolio.today, property, landlord, records };
}
