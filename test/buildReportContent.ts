import { buildInspection, buildProperty } from '../dev/builders';
import { EMPTY_LANDLORD } from '../src/domain/landlord';
import type { ReportContent } from '../src/services/report/reportContent';

/** The content of a report, without a database. */
export function buildReportContent(overrides: Partial<ReportContent> = {}): ReportContent {
  return {
    inspection: buildInspection(),
    property: buildProperty(),
    unitLabel: null,
    items: [],
    photos: [],
    attachments: [],
    landlord: EMPTY_LANDLORD,
    renewedDate: null,
    base64ByPhotoId: new Map(),
    today: '2027-01-09',
    ...overrides,
  };
}
