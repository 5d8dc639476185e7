import { screen } from '@testing-library/react-native';

import { buildMediaRecords } from './mediaRecords';
import { renderApp } from './renderApp';
import { pressButton, pressElement, tapReminder } from './userActions';

type MediaRecordOptions = Parameters<typeof buildMediaRecords>[0];

export async function openInspectionDetail(options?: MediaRecordOptions) {
  const device = await renderApp(buildMediaRecords(options));
  await tapReminder(device);
  return device;
}

export async function openChecklist(options?: MediaRecordOptions) {
  const device = await openInspectionDetail(options);
  await pressButton('Edit');
  return device;
}

export async function selectEditorTab(name: 'Checklist' | 'Details' | 'Signature') {
  await pressElement(screen.getByRole('tab', { name }));
}

export async function addPhoto(source: 'Take a photo' | 'Choose from library') {
  await pressButton('Add photo');
  await pressButton(new RegExp(source));
}
