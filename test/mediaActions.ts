import { renderEditor } from './editorActions';
import { buildMediaRecords } from './mediaRecords';
import { openInspectionDetail } from './recordActions';
import { pressButton } from './userActions';

type MediaRecordOptions = Parameters<typeof buildMediaRecords>[0];

export function openAttachments(options?: MediaRecordOptions) {
  return openInspectionDetail(buildMediaRecords(options));
}

export function openChecklist(options?: MediaRecordOptions) {
  return renderEditor(buildMediaRecords(options));
}

export async function addPhoto(source: 'Take a photo' | 'Choose from library') {
  await pressButton('Add photo');
  await pressButton(new RegExp(source));
}
