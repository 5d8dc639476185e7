import type { SharedFile } from '../../device/documents';
import { createFileName } from '../../domain/fileNames';
import { joinParts } from '../../i18n/format';
import { getInspectionName } from '../../i18n/names';
import type { Services } from '../services';

import { printDocument, type PrintRequest } from './printDocument';
import { renderReport } from './renderReport';
import { readReportContent, type ReportContent } from './reportContent';

/** The file name is like `Gas safety - Alder House Flat 2 - 2027-01-09.pdf`. */
export function createReportRequest(content: ReportContent): PrintRequest {
  const { inspection, property, unitLabel } = content;
  const nameParts = [
    getInspectionName(inspection, property.region),
    joinParts([property.name, unitLabel], ' '),
    inspection.inspectionDate,
  ];
  return {
    page: renderReport(content),
    region: property.region,
    fileName: createFileName(nameParts, 'pdf'),
  };
}

/** Prints the report from the stored record. */
export async function createReportFile(
  services: Services,
  inspectionId: string,
): Promise<SharedFile> {
  const content = await readReportContent(services, inspectionId);
  return printDocument(services.device, createReportRequest(content));
}
