import { openTab, pressButton } from '../preview';
import type { Scene } from '../scene';

async function openAuditPack(page, propertyName = /^7 Weaver Street/) {
  await openTab(page, 'Properties');
  await pressButton(page, propertyName);
  await pressButton(page, 'More actions');
  await pressButton(page, /^Audit pack/);
}

async function createAuditPack(page) {
  await openAuditPack(page);
  await pressButton(page, 'Create audit pack');
}

export const exportsScenes: Scene[] = [
  { name: 'audit-pack', data: 'sample', open: openAuditPack },
  {
    name: 'audit-pack-missing-files',
    data: 'long',
    beforeLaunch: (device) => device.fileSystem.deleteDirectory('file:///documents/attachments'),
    open: openAuditPack,
  },
  {
    name: 'audit-pack-empty',
    data: 'sample',
    beforeLaunch: async (device) => {
      await device.sqlConnection.executeSql('DELETE FROM inspections', []);
    },
    open: openAuditPack,
  },
  {
    name: 'audit-pack-progress',
    data: 'sample',
    beforeLaunch: ({ pdfPrinter }) => {
      const printToFile = pdfPrinter.printToFile.bind(pdfPrinter);
      pdfPrinter.printToFile = async (job) => {
        await new Promise((resolve) => pdfPrinter.jobs.length < 4 && setTimeout(resolve, 60));
        return printToFile(job);
      };
    },
    open: createAuditPack,
  },
  { name: 'audit-pack-ready', data: 'sample', open: createAuditPack },
];
