import type { Device } from '../../device/device';
import type { SharedFile } from '../../device/documents';
import type { FileSystem } from '../../device/fileSystem';
import { type Attachment, getAttachmentExportName } from '../../domain/attachment';
import { createFileName, reserveUniqueFileName } from '../../domain/fileNames';
import { t } from '../../i18n/translate';
import { getStoredFileUri } from '../../storage/storedFiles';
import { type AddArchiveFile, type ArchiveSource, streamArchive } from '../archive/archiveWriter';
import { deleteCacheFiles } from '../cacheFiles';
import { formatCsv } from '../export/csv';
import { writeTextExport } from '../export/writeTextExport';
import { runSteps, type TaskControl } from '../longTask';
import { createReportRequest } from '../report/createReportFile';
import { printToCache } from '../report/printDocument';
import { readReportContent } from '../report/reportContent';
import type { Services } from '../services';
import { reserveExportFile } from '../temporaryFiles';

import type { AuditContent } from './auditContent';
import { renderSummary } from './renderSummary';

export interface AuditPack {
  file: SharedFile;
  byteCount: number;
}

/** A record's attachments go in a directory that is named after its report. */
function listAttachmentSources(
  fileSystem: FileSystem,
  reportName: string,
  attachments: readonly Attachment[],
): ArchiveSource[] {
  const directory = `${t('auditPack.entries.attachments')}/${reportName.replace(/\.pdf$/, '')}`;
  const usedNames = new Set<string>();
  return attachments.map((attachment) => ({
    name: `${directory}/${reserveUniqueFileName(getAttachmentExportName(attachment), usedNames)}`,
    sourceUri: getStoredFileUri(fileSystem, {
      directory: 'attachments',
      fileName: attachment.fileName,
    }),
  }));
}

/** Deletes the file at once, so that the pack does not need twice its size in free space. */
async function addGeneratedFile(
  device: Device,
  addFile: AddArchiveFile,
  source: ArchiveSource,
): Promise<void> {
  try {
    await addFile(source);
  } finally {
    await deleteCacheFiles(device, [{ uri: source.sourceUri }]);
  }
}

async function addOverviewFiles(
  device: Device,
  addFile: AddArchiveFile,
  content: AuditContent,
): Promise<void> {
  const { region, inspections } = content.property;
  await addGeneratedFile(device, addFile, {
    name: `${t('auditPack.entries.summary')}.pdf`,
    sourceUri: await printToCache(device, { page: renderSummary(content), region }),
  });

  const csvName = `${t('auditPack.entries.csv')}.csv`;
  const csvFile = await writeTextExport(device, csvName, 'text/csv', formatCsv(inspections));
  await addGeneratedFile(device, addFile, { name: csvName, sourceUri: csvFile.uri });
}

function addRecordFiles(
  services: Services,
  addFile: AddArchiveFile,
  { records }: AuditContent,
  control: TaskControl,
): Promise<void> {
  const { device } = services;
  const reportDirectory = t('auditPack.entries.reports');
  const usedNames = new Set<string>();
  return runSteps(control, t('auditPack.printing'), records, async (record) => {
    const request = createReportRequest(await readReportContent(services, record.inspection.id));
    const reportName = reserveUniqueFileName(request.fileName, usedNames);
    await addGeneratedFile(device, addFile, {
      name: `${reportDirectory}/${reportName}`,
      sourceUri: await printToCache(device, request),
    });
    for (const source of listAttachmentSources(device.fileSystem, reportName, record.attachments)) {
      await addFile(source);
    }
  });
}

/** Zips the summary, the CSV, and each complete inspection's report and original attachments. */
export async function createAuditPack(
  services: Services,
  content: AuditContent,
  control: TaskControl,
): Promise<AuditPack> {
  const { device } = services;
  const name = createFileName([t('auditPack.title'), content.property.name, content.today], 'zip');
  const file = await reserveExportFile(device, name, 'application/zip');
  const byteCount = await streamArchive(device.fileSystem, file.uri, async (addFile) => {
    await addOverviewFiles(device, addFile, content);
    await addRecordFiles(services, addFile, content, control);
  });
  return { file, byteCount };
}
