import type { SharedFile } from '../../device/documents';
import type { FileSystem } from '../../device/fileSystem';
import { type Attachment, getAttachmentExportName } from '../../domain/attachment';
import { createFileName, reserveUniqueFileName } from '../../domain/fileNames';
import { t } from '../../i18n/translate';
import { getStoredFileUri } from '../../storage/storedFiles';
import { type ArchiveSource, writeArchive } from '../archive/archiveWriter';
import { deleteCacheFiles } from '../cacheFiles';
import { formatCsv } from '../export/csv';
import { writeTextExport } from '../export/writeTextExport';
import { runSteps, type TaskControl } from '../longTask';
import { createReportFile } from '../report/createReportFile';
import { printDocument } from '../report/printDocument';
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

/** Zips the summary, the CSV, and each complete inspection's report and original attachments. */
export async function createAuditPack(
  services: Services,
  content: AuditContent,
  control: TaskControl,
): Promise<AuditPack> {
  const { device } = services;
  const { property, records, today } = content;
  const sources: ArchiveSource[] = [];
  const generatedFiles: SharedFile[] = [];

  function addGeneratedFile(file: SharedFile, name = file.name): void {
    generatedFiles.push(file);
    sources.push({ name, sourceUri: file.uri });
  }

  try {
    const summary = { page: renderSummary(content), region: property.region };
    addGeneratedFile(
      await printDocument(device, {
        ...summary,
        fileName: `${t('auditPack.entries.summary')}.pdf`,
      }),
    );
    const csv = formatCsv(property.inspections);
    addGeneratedFile(
      await writeTextExport(device, `${t('auditPack.entries.csv')}.csv`, 'text/csv', csv),
    );

    const usedReportNames = new Set<string>();
    await runSteps(
      control,
      t('auditPack.printing'),
      records,
      async ({ inspection, attachments }) => {
        const report = await createReportFile(services, inspection.id);
        const reportName = reserveUniqueFileName(report.name, usedReportNames);
        addGeneratedFile(report, `${t('auditPack.entries.reports')}/${reportName}`);
        sources.push(...listAttachmentSources(device.fileSystem, reportName, attachments));
      },
    );

    const name = createFileName([t('auditPack.title'), property.name, today], 'zip');
    const file = await reserveExportFile(device, name, 'application/zip');
    return { file, byteCount: await writeArchive(device.fileSystem, file.uri, sources, control) };
  } finally {
    await deleteCacheFiles(device, generatedFiles);
  }
}
