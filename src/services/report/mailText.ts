import type { Landlord } from '../../domain/landlord';
import type { MailRecipients } from '../../domain/mailRecipients';
import type { InspectionRecord } from '../../domain/records';
import { formatDate, joinParts } from '../../i18n/format';
import { getInspectionName, getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';

interface MailText {
  subject: string;
  body: string;
}

function createGreeting({ isBcc, reachableUnits }: MailRecipients): string {
  const name = isBcc ? null : reachableUnits[0]?.tenantName;
  return name ? t('report.mail.namedGreeting', { name }) : t('report.mail.greeting');
}

function createSubject({ inspection, property }: InspectionRecord, target: string): string {
  const name = getInspectionName(inspection, property.region);
  return inspection.state === 'draft'
    ? t('report.mail.draftSubject', { name, target })
    : t('report.mail.subject', { name, target });
}

function describeRecord({ inspection, property: { region } }: InspectionRecord): string {
  return t('report.mail.inspectionLine', {
    name: getInspectionName(inspection, region),
    date: formatDate(inspection.inspectionDate, region, 'long'),
  });
}

/** `records` are of one property, and there is at least one. */
export function createMailText(
  records: readonly InspectionRecord[],
  recipients: MailRecipients,
  landlord: Landlord,
): MailText {
  const leadRecord = records.find((record) => record.unit !== null) ?? records[0];
  if (!leadRecord) throw new Error('Cannot create mail text: recordCount=0');

  const count = records.length;
  const target = getTargetName(leadRecord, ', ');
  const closing = t('report.mail.closing', { context: leadRecord.property.region });
  const paragraphs = [
    createGreeting(recipients),
    t('report.mail.introduction', { count, target }),
    records.map(describeRecord).join('\n'),
    t('report.mail.keep', { count }),
    joinParts([closing, landlord.name], ',\n'),
  ];
  return {
    subject:
      count > 1 ? t('report.mail.multipleSubject', { target }) : createSubject(leadRecord, target),
    body: paragraphs.join('\n\n'),
  };
}
