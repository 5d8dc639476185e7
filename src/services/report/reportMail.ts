import type { SharedFile } from '../../device/documents';
import type { MailDraft } from '../../device/sharing';
import { reserveUniqueFileName } from '../../domain/fileNames';
import { getMailRecipients, type MailRecipients } from '../../domain/mailRecipients';
import type { InspectionRecord } from '../../domain/records';
import { getLandlord } from '../../storage/landlordRepository';
import { listUnits } from '../../storage/unitRepository';
import { exportAttachment, isAttachmentMissing } from '../attachments';
import type { Services } from '../services';

import { createReportFile } from './createReportFile';
import { createMailText } from './mailText';
import { getInspectionRecord } from './reportContent';

export interface ReportMailRequest {
  /** At least one, all of one property. */
  inspectionIds: readonly string[];
  /** The units whose tenants receive the mail. */
  unitIds: readonly string[];
}

interface MailFiles {
  /** Each report, followed by its attachments. */
  files: SharedFile[];
  missingFileNames: string[];
}

export interface ReportMail extends MailFiles {
  recipients: MailRecipients;
  subject: string;
  body: string;
  completeInspectionIds: string[];
}

async function createMailFiles(
  services: Services,
  records: readonly InspectionRecord[],
): Promise<MailFiles> {
  const files: SharedFile[] = [];
  const missingFileNames: string[] = [];
  const usedNames = new Set<string>();
  for (const { inspection, attachments } of records) {
    files.push(await createReportFile(services, inspection.id));
    for (const attachment of attachments) {
      if (await isAttachmentMissing(services.device, attachment)) {
        missingFileNames.push(attachment.displayName);
      } else {
        const displayName = reserveUniqueFileName(attachment.displayName, usedNames);
        files.push(await exportAttachment(services.device, { ...attachment, displayName }));
      }
    }
  }
  return { files, missingFileNames };
}

/** Prints the reports and copies their attachments. Tenant details are read as they are now. */
export async function prepareReportMail(
  services: Services,
  { inspectionIds, unitIds }: ReportMailRequest,
): Promise<ReportMail> {
  const { records, units, landlord } = await services.database.read(async (db) => ({
    records: await Promise.all(inspectionIds.map((id) => getInspectionRecord(db, id))),
    units: await listUnits(db),
    landlord: await getLandlord(db),
  }));
  const recipients = getMailRecipients(
    unitIds.flatMap((unitId) => units.find((unit) => unit.id === unitId) ?? []),
  );
  return {
    ...createMailText(records, recipients, landlord),
    ...(await createMailFiles(services, records)),
    recipients,
    completeInspectionIds: records
      .filter(({ inspection }) => inspection.state === 'complete')
      .map(({ inspection }) => inspection.id),
  };
}

export function createMailDraft({ recipients, subject, body, files }: ReportMail): MailDraft {
  return {
    recipients: recipients.isBcc ? [] : recipients.emails,
    bccRecipients: recipients.isBcc ? recipients.emails : [],
    subject,
    body,
    attachmentUris: files.map((file) => file.uri),
  };
}
