// The content of the audit pack's summary, as plain text.
import { listPropertyMissingRecords } from '../../domain/coverage';
import type { InspectionEntry, PropertyEntry } from '../../domain/portfolio';
import { getRepairDueDate } from '../../domain/repair';
import type { Unit } from '../../domain/unit';
import { describeExpiry } from '../../i18n/describeInspection';
import { getDeliveryMethodName, getRecipientName } from '../../i18n/describeTenantCopies';
import type { en } from '../../i18n/en';
import { formatDate, joinParts } from '../../i18n/format';
import { getInspectionName, getTypeName } from '../../i18n/names';
import { t } from '../../i18n/translate';

import type { AuditContent, AuditRecord } from './auditContent';

export interface SummaryTable {
  title: string;
  columns: (keyof typeof en.auditPack.summary.columns)[];
  /** A cell may have several lines. */
  rows: string[][];
  /** Shown when there are no rows. Without it, an empty table is left out. */
  emptyText?: string;
}

function describeTypeAndTarget(name: string, unit: Unit | null, isCommonAreaOnly = false): string {
  const area = isCommonAreaOnly ? t('labels.commonAreas') : t('labels.wholeProperty');
  return `${name}\n${unit?.label ?? area}`;
}

function describeRecord(inspection: InspectionEntry): string {
  const name = getInspectionName(inspection, inspection.property.region);
  return describeTypeAndTarget(
    joinParts([name, inspection.certificateRef]),
    inspection.unit,
    inspection.isCommonAreaOnly,
  );
}

function formatInspectionDate({ inspectionDate, property }: InspectionEntry): string {
  return formatDate(inspectionDate, property.region);
}

function createRecordTable(title: string, inspections: readonly InspectionEntry[]): SummaryTable {
  return {
    title,
    columns: ['record', 'inspected', 'expiry', 'result', 'status'],
    rows: inspections.map((inspection) => [
      describeRecord(inspection),
      formatInspectionDate(inspection),
      inspection.expiryDate ? formatDate(inspection.expiryDate, inspection.property.region) : '',
      inspection.overallResult ? t(`labels.overallResult.${inspection.overallResult}`) : '',
      t(`labels.status.${inspection.status}`),
    ]),
    emptyText: t('auditPack.summary.none'),
  };
}

function createMissingRecordTable(
  property: PropertyEntry,
  current: readonly InspectionEntry[],
): SummaryTable {
  const missingRows = listPropertyMissingRecords(property).map(({ type, unit }) => [
    describeTypeAndTarget(getTypeName(type, property.region), unit),
    t('auditPack.summary.noRecord'),
  ]);
  const overdueRows = current
    .filter(({ dateStatus }) => dateStatus === 'overdue')
    .map((inspection) => [describeRecord(inspection), describeExpiry(inspection)]);
  return {
    title: t('auditPack.summary.gaps'),
    columns: ['record', 'gap'],
    rows: [...missingRows, ...overdueRows],
    emptyText: t('auditPack.summary.noGaps'),
  };
}

function describeRepair(inspection: InspectionEntry): string {
  const { region } = inspection.property;
  if (inspection.remediatedDate !== null) {
    return t('auditPack.summary.repaired', { date: formatDate(inspection.remediatedDate, region) });
  }
  const dueDate = getRepairDueDate(inspection);
  return joinParts(
    [
      t('auditPack.summary.notRepaired'),
      dueDate && t('labels.repairsDue', { date: formatDate(dueDate, region) }),
      inspection.renewedDate &&
        t('labels.renewed', { date: formatDate(inspection.renewedDate, region) }),
    ],
    '\n',
  );
}

function createRepairTable(inspections: readonly InspectionEntry[]): SummaryTable {
  return {
    title: t('auditPack.summary.repairs'),
    columns: ['record', 'inspected', 'repair'],
    rows: inspections
      .filter(({ overallResult }) => overallResult === 'fail')
      .map((inspection) => [
        describeRecord(inspection),
        formatInspectionDate(inspection),
        describeRepair(inspection),
      ]),
    emptyText: t('auditPack.summary.none'),
  };
}

function createDeliveryTable({ records, property: { region } }: AuditContent): SummaryTable {
  return {
    title: t('auditPack.summary.deliveries'),
    columns: ['record', 'inspected', 'given', 'method', 'recipient'],
    rows: records.flatMap(({ inspection, deliveries }) =>
      deliveries.map((delivery) => [
        describeRecord(inspection),
        formatInspectionDate(inspection),
        formatDate(delivery.deliveredDate, region),
        getDeliveryMethodName(delivery.method, region),
        joinParts([getRecipientName(delivery), ...delivery.recipientEmails], '\n'),
      ]),
    ),
    emptyText: t('auditPack.summary.none'),
  };
}

function createMissingFileTable(records: readonly AuditRecord[]): SummaryTable {
  return {
    title: t('auditPack.summary.missingFiles'),
    columns: ['record', 'inspected', 'file'],
    rows: records.flatMap(({ inspection, missingAttachments }) =>
      missingAttachments.map(({ displayName }) => [
        describeRecord(inspection),
        formatInspectionDate(inspection),
        displayName,
      ]),
    ),
  };
}

export function createSummaryTables(content: AuditContent): SummaryTable[] {
  const inspections = content.records.map(({ inspection }) => inspection);
  const current = inspections.filter(({ isCurrent }) => isCurrent);
  const history = inspections.filter(({ isCurrent }) => !isCurrent);
  return [
    createRecordTable(t('auditPack.summary.current'), current),
    createMissingRecordTable(content.property, current),
    createRepairTable(inspections),
    createDeliveryTable(content),
    createRecordTable(t('auditPack.summary.history'), history),
    createMissingFileTable(content.records),
  ];
}
