import type { Attachment } from '../../domain/attachment';
import { type CalendarDate, getToday } from '../../domain/dates';
import type { Delivery } from '../../domain/delivery';
import type { Landlord } from '../../domain/landlord';
import type { InspectionEntry, Portfolio, PropertyEntry } from '../../domain/portfolio';
import { listInspectionDeliveries } from '../../domain/tenantCopies';
import { listAttachments } from '../../storage/attachmentRepository';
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

async function readAuditRecord(
  { device, database }: Services,
  inspection: InspectionEntry,
  portfolio: Portfolio,
): Promise<AuditRecord> {
  const deliveries = listInspectionDeliveries(inspection.id, portfolio);
  const record: AuditRecord = { inspection, attachments: [], missingAttachments: [], deliveries };
  for (const attachment of await database.read((db) => listAttachments(db, inspection.id))) {
    const isMissing = await isAttachmentMissing(device, attachment);
    (isMissing ? record.missingAttachments : record.attachments).push(attachment);
  }
  return record;
}

/** Returns null when the property does not exist. */
export async function readAuditContent(
  services: Services,
  propertyId: string,
): Promise<AuditContent | null> {
  const portfolio = await services.database.read((db) => readPortfolio(db, getToday()));
  const property = portfolio.propertiesById.get(propertyId);
  if (!property) return null;

  const records: AuditRecord[] = [];
  for (const inspection of property.inspections.filter(({ state }) => state === 'complete')) {
    records.push(await readAuditRecord(services, inspection, portfolio));
  }
  return {
    today: portfolio.today,
    property,
    landlord: await services.database.read(getLandlord),
    records,
  };
}
