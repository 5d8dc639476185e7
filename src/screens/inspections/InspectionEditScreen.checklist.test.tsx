import { fireEvent, screen } from '@testing-library/react-native';

import { buildInspection, buildPhoto } from '../../../dev/builders';
import {
  buildDraft,
  buildItems,
  chooseItemAction,
  getResultButton,
  readItems,
  renderEditor,
  selectEditorTab,
} from '../../../test/editorActions';
import { flushUpdates } from '../../../test/renderApp';
import { enterText, pressButton, pressElement } from '../../../test/userActions';

async function readResults(device) {
  return (await readItems(device)).map(({ result }) => result);
}

async function readTexts(device) {
  return (await readItems(device)).map(({ text }) => text);
}

test('shows a result before it is stored', async () => {
  await renderEditor();

  fireEvent.press(getResultButton('Vents', 'Fail'));

  expect(getResultButton('Vents', 'Fail')).toBeChecked();
  await flushUpdates();
});

test('stores a result at once', async () => {
  const device = await renderEditor();

  await pressElement(getResultButton('Vents', 'N/A'));

  expect(await readResults(device)).toEqual([null, 'na', null]);
});

test('counts the checked items', async () => {
  await renderEditor({ checklistItems: buildItems(['pass']) });

  await pressElement(getResultButton('Vents', 'Fail'));

  expect(screen.getByText('2 of 3 checked')).toBeOnTheScreen();
});

test('takes a hidden checklist out of the keyboard’s reach', async () => {
  await renderEditor();
  const passButton = getResultButton('Vents', 'Pass');

  await selectEditorTab('Details');

  expect(passButton).toHaveProp('focusable', false);
});

test('does not accept typing in the hidden Details tab', async () => {
  await renderEditor();

  expect(screen.getByLabelText('Company', { includeHiddenElements: true })).toBeDisabled();
});

test('passes only the unanswered items', async () => {
  const device = await renderEditor({ checklistItems: buildItems(['fail', null, 'na']) });

  await pressButton('Pass the rest');

  expect(await readResults(device)).toEqual(['fail', 'pass', 'na']);
});

test('undoes Pass the rest, and keeps the answers given before and since', async () => {
  const device = await renderEditor({ checklistItems: buildItems(['pass']) });
  await pressButton('Pass the rest');
  await pressElement(getResultButton('Vents', 'Fail'));

  await pressButton('Undo');

  expect(await readResults(device)).toEqual(['pass', 'fail', null]);
});

test('adds an item at the end', async () => {
  const device = await renderEditor();

  await pressButton('Add item');
  await enterText('What should be checked?', ' Meter box ');
  await pressButton('Add');

  expect(await readTexts(device)).toEqual(['Flue', 'Vents', 'Pipework', 'Meter box']);
});

test('requires the text of a new item', async () => {
  await renderEditor({ checklistItems: [] });

  await pressButton('Add item');
  await pressButton('Add');

  expect(screen.getByText('Enter what should be checked')).toBeOnTheScreen();
});

test('renames an item and keeps its result', async () => {
  const device = await renderEditor({ checklistItems: buildItems(['fail']) });

  await chooseItemAction('Flue', 'Rename');
  await enterText('What should be checked?', 'Boiler flue');
  await pressButton('Rename');

  expect((await readItems(device))[0]).toMatchObject({ text: 'Boiler flue', result: 'fail' });
});

test('moves an item down from its menu', async () => {
  const device = await renderEditor();

  await chooseItemAction('Flue', 'Move down');

  expect(await readTexts(device)).toEqual(['Vents', 'Flue', 'Pipework']);
});

test('moves an item up while reordering', async () => {
  const device = await renderEditor();

  await pressButton('Reorder');
  await pressButton('Move up: Pipework');

  expect(await readTexts(device)).toEqual(['Flue', 'Pipework', 'Vents']);
});

test('deletes an item with its photo files', async () => {
  const photos = [buildPhoto(), buildPhoto({ id: 'photo-2', itemId: 'item-2' })];
  const device = await renderEditor({ photos });

  await chooseItemAction('Flue', 'Delete');
  await pressButton('Delete');

  expect(await readTexts(device)).toEqual(['Vents', 'Pipework']);
  expect(await device.fileSystem.listFileNames('file:///documents/photos')).toEqual([
    'photo-2.jpg',
  ]);
});

test('keeps an item when its deletion is cancelled', async () => {
  const device = await renderEditor();

  await chooseItemAction('Flue', 'Delete');
  await pressButton('Cancel');

  expect(await readTexts(device)).toEqual(['Flue', 'Vents', 'Pipework']);
});

test('shows last time’s answer only where the item failed or had a note', async () => {
  const previousItems = buildItems(['pass', 'fail', 'pass']).map((item) => ({
    ...item,
    id: `previous-${item.id}`,
    inspectionId: 'previous',
    note: item.text === 'Pipework' ? 'Surface rust' : null,
  }));

  await renderEditor({
    inspections: [
      buildInspection({ id: 'previous' }),
      buildDraft({ supersedesInspectionId: 'previous' }),
    ],
    checklistItems: [...previousItems, ...buildItems()],
  });

  expect(screen.getAllByText(/^Last time/).map(({ props }) => props.children)).toEqual([
    'Last time: Fail',
    'Last time: Pass · Surface rust',
  ]);
});
