import { screen } from '@testing-library/react-native';

import { buildSignature } from '../../../dev/builders';
import { drawStroke } from '../../../test/drawSignature';
import {
  buildDraft,
  buildItems,
  chooseItemAction,
  getResultButton,
  pauseTyping,
  readEditedInspection,
  renderEditor,
  selectEditorTab,
} from '../../../test/editorActions';
import { enterText, pickDate, pressButton, pressElement } from '../../../test/userActions';

function renderSignedDraft(overrides = {}) {
  return renderEditor({
    inspections: [buildDraft({ signature: buildSignature(), ...overrides })],
    checklistItems: buildItems(['pass']),
  });
}

async function isEditedAfterSigning(device) {
  return (await readEditedInspection(device)).editedAfterSigningAt !== null;
}

async function enterReference(text: string) {
  await selectEditorTab('Details');
  await enterText('Certificate reference', text);
  await pauseTyping();
}

test('keeps the signature and records a later change of result', async () => {
  const device = await renderSignedDraft();

  await pressElement(getResultButton('Flue', 'Fail'));

  expect(await readEditedInspection(device)).toMatchObject({
    signature: buildSignature(),
    editedAfterSigningAt: expect.stringMatching(/^2027-01-09/),
  });
});

test('counts a deleted item as an edit', async () => {
  const device = await renderSignedDraft();

  await chooseItemAction('Flue', 'Delete');
  await pressButton('Delete');

  expect(await isEditedAfterSigning(device)).toBe(true);
});

test('does not count choosing the same result again', async () => {
  const device = await renderSignedDraft();

  await pressElement(getResultButton('Flue', 'Pass'));

  expect(await isEditedAfterSigning(device)).toBe(false);
});

test('does not count filling in an empty reference, even with a pause in the middle', async () => {
  const device = await renderSignedDraft();

  await enterReference('LGSR');
  await enterReference('LGSR-1');

  expect(await readEditedInspection(device)).toMatchObject({
    certificateRef: 'LGSR-1',
    editedAfterSigningAt: null,
  });
});

test('does not count filling in an empty expiry date', async () => {
  const device = await renderSignedDraft();
  await selectEditorTab('Details');

  await pickDate('Expiry date', '2028-01-09');

  expect(await isEditedAfterSigning(device)).toBe(false);
});

test('counts changing a reference that was signed', async () => {
  const device = await renderEditor();
  await enterReference('LGSR-1');
  await selectEditorTab('Signature');
  await drawStroke();
  await pressButton('Save');

  await enterReference('LGSR-2');

  expect(await isEditedAfterSigning(device)).toBe(true);
});

test('asks before leaving with unsaved strokes, also from another tab', async () => {
  await renderEditor();
  await selectEditorTab('Signature');
  await drawStroke();
  await selectEditorTab('Checklist');

  await pressButton('Back');

  expect(screen.getByText('The signature hasn’t been saved.')).toBeOnTheScreen();
});
