import { openEditor } from '../editorActions';
import { addLibraryPhotos, chooseFiles, drawSignature, openSignatureTab } from '../mediaActions';
import { pressButton, tapReminder } from '../preview';
import type { Scene } from '../scene';

const CERTIFIED_ID = 'weaver-1-gas-0';
const SIGNED_ID = 'alder-2-gas';

function deleteStoredFiles({ fileSystem }) {
  return Promise.all(
    fileSystem
      .listFileUris(fileSystem.documentDirectoryUri)
      .map((uri) => fileSystem.deleteFile(uri)),
  );
}

function buildScene(name: string, open: Scene['open'], options: Partial<Scene> = {}): Scene {
  return { name, data: 'sample', open, ...options };
}

async function openPhotoSources(page) {
  await openEditor(page);
  await pressButton(page, 'Add photo');
}

async function addFivePhotos(page) {
  await openEditor(page);
  await addLibraryPhotos(page, 5);
}

async function openPhotoViewer(page) {
  await openEditor(page);
  await pressButton(page, 'Photo 1 of 2');
}

async function showAttachments(page) {
  await tapReminder(page, CERTIFIED_ID);
  await page.getByRole('button', { name: /Attach another file/ }).scrollIntoViewIfNeeded();
}

async function openAttachmentSources(page) {
  await tapReminder(page, SIGNED_ID);
  await pressButton(page, /Attach the certificate/);
}

async function openAttachment(page) {
  await showAttachments(page);
  await pressButton(page, /PDF · 212 KB/);
}

const photoScenes = [
  buildScene('photo-sources', openPhotoSources),
  buildScene('photo-strip-full', addFivePhotos, { isMain: true }),
  buildScene('photo-limit', async (page) => {
    await addFivePhotos(page);
    await pressButton(page, 'Add photo');
  }),
  buildScene(
    'photo-camera-denied',
    async (page) => {
      await openPhotoSources(page);
      await pressButton(page, /Take a photo/);
    },
    {
      beforeLaunch: (device) => {
        device.imagePicker.isCameraDenied = true;
      },
    },
  ),
  buildScene('photo-viewer', openPhotoViewer, { isMain: true }),
  buildScene('photo-viewer-missing', openPhotoViewer, {
    beforeLaunch: deleteStoredFiles,
    isMain: true,
  }),
  buildScene('photo-viewer-delete', async (page) => {
    await openPhotoViewer(page);
    await pressButton(page, 'Delete photo');
  }),
];

const signatureScenes = [
  buildScene('signature-empty-long-text', openSignatureTab, { data: 'long', isMain: true }),
  buildScene(
    'signature-drawn',
    async (page) => {
      await openSignatureTab(page);
      await drawSignature(page);
    },
    { isMain: true },
  ),
  buildScene('signature-saved', (page) => openSignatureTab(page, SIGNED_ID)),
  buildScene('signature-edited', (page) => openSignatureTab(page, SIGNED_ID), {
    beforeLaunch: async (device) => {
      const sql = 'UPDATE inspections SET edited_after_signing_at = updated_at WHERE id = ?';
      await device.sqlConnection.executeSql(sql, ['alder-2-gas']);
    },
  }),
  buildScene('signature-remove', async (page) => {
    await openSignatureTab(page, SIGNED_ID);
    await pressButton(page, 'Remove');
  }),
];

const attachmentScenes = [
  buildScene('attachment-list', showAttachments, { isMain: true }),
  buildScene('attachment-missing', showAttachments, { beforeLaunch: deleteStoredFiles }),
  buildScene('attachment-sources', openAttachmentSources),
  buildScene('attachment-wrong-type', async (page) => {
    await openAttachmentSources(page);
    const file = { name: 'invoice.pdf', mimeType: 'application/pdf', buffer: Buffer.from('text') };
    await chooseFiles(page, /Choose a file/, file);
  }),
  buildScene('attachment-actions', async (page) => {
    await showAttachments(page);
    await pressButton(page, /^Actions for gas-record/);
  }),
  buildScene('document-viewer', openAttachment),
  buildScene('document-viewer-error', openAttachment, {
    beforeLaunch: (device) => {
      device.fileViewer = {
        kind: 'inline',
        DocumentView: ({ onError }) => {
          setTimeout(onError);
          return null;
        },
      };
    },
  }),
];

export const mediaScenes: Scene[] = [...photoScenes, ...signatureScenes, ...attachmentScenes];
