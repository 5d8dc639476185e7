import { screen } from '@testing-library/react-native';

import { buildInspection, buildProperty } from '../../../dev/builders';
import { buildItems, chooseItemAction, readItems } from '../../../test/editorActions';
import { readRecords, renderApp } from '../../../test/renderApp';
import { enterText, openTab, pressButton, pressElement } from '../../../test/userActions';

const EDITED_TEMPLATE = {
  id: 'UK-gas',
  region: 'UK',
  type: 'gas',
  items: ['Flue', 'Vents'],
  isBuiltIn: false,
};

async function openGasTemplate(records = { templates: [EDITED_TEMPLATE] }) {
  const device = await renderApp(records);
  await openTab('Settings');
  await pressButton(/Checklist templates/);
  await pressElement(screen.getAllByRole('button', { name: /Gas safety/ })[0]);
  return device;
}

async function addItem(text: string) {
  await pressButton('Add item');
  await enterText('What should be checked?', text);
  await pressButton('Add');
}

async function readTemplateItems(device) {
  return (await readRecords(device)).templates[0].items;
}

test('lists a built-in template as edited once a change is saved', async () => {
  await openGasTemplate({});

  await addItem('Meter box is locked');
  await pressButton('Save');

  expect(screen.getByText('17 items · Edited')).toBeOnTheScreen();
});

test('stores nothing when a built-in template is saved unchanged', async () => {
  const device = await openGasTemplate({});

  await pressButton('Save');

  expect((await readRecords(device)).templates).toEqual([]);
});

test('renames an item', async () => {
  const device = await openGasTemplate();

  await chooseItemAction('Flue', 'Rename');
  await enterText('What should be checked?', 'Boiler flue');
  await pressButton('Rename');
  await pressButton('Save');

  expect(await readTemplateItems(device)).toEqual(['Boiler flue', 'Vents']);
});

test('moves an item up', async () => {
  const device = await openGasTemplate();

  await chooseItemAction('Vents', 'Move up');
  await pressButton('Save');

  expect(await readTemplateItems(device)).toEqual(['Vents', 'Flue']);
});

test('deletes an item after a confirmation', async () => {
  const device = await openGasTemplate();

  await chooseItemAction('Flue', 'Delete');
  await pressButton('Delete');
  await pressButton('Save');

  expect(await readTemplateItems(device)).toEqual(['Vents']);
});

test('leaves the checklists of existing inspections alone', async () => {
  const device = await openGasTemplate({
    properties: [buildProperty()],
    inspections: [buildInspection()],
    checklistItems: buildItems(),
  });

  await addItem('Meter box is locked');
  await pressButton('Save');

  expect(await readItems(device)).toEqual(buildItems());
});

test('resets an edited template to the built-in items', async () => {
  const device = await openGasTemplate();

  await pressButton('Reset to default');
  await pressButton('Reset');

  expect(screen.getByText('Emergency control valve can be reached')).toBeOnTheScreen();
  expect((await readRecords(device)).templates).toEqual([]);
});

test('asks before leaving with unsaved changes', async () => {
  await openGasTemplate();
  await addItem('Meter box is locked');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
