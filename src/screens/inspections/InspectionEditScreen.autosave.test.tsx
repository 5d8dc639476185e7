import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildItems,
  getResultButton,
  openEditor,
  pauseTyping,
  readItems,
  renderEditor,
} from '../../../test/editorActions';
import { flushUpdates, restartApp, setAppState } from '../../../test/renderApp';
import { enterText, pressButton, pressElement } from '../../../test/userActions';

async function typeNote(note: string) {
  const device = await renderEditor({ checklistItems: buildItems(['fail']) });
  await enterText('Note on Flue', note);
  return device;
}

async function readNote(device) {
  return (await readItems(device))[0].note;
}

async function failToSaveNote() {
  const device = await typeNote('x'.repeat(5000));
  await device.sqlConnection.executeSql('PRAGMA max_page_count = 1', []);
  await pauseTyping();
  return device;
}

test('writes nothing while typing goes on', async () => {
  const device = await typeNote('Cracked');

  expect(await readNote(device)).toBeNull();
});

test('stores trimmed text after a pause', async () => {
  const device = await typeNote('Cracked ');

  await pauseTyping();

  expect(await readNote(device)).toBe('Cracked');
});

test('leaves the typed text as it is after saving', async () => {
  await typeNote('Cracked ');

  await pauseTyping();

  expect(screen.getByLabelText('Note on Flue').props.value).toBe('Cracked ');
});

test('stores text on blur', async () => {
  const device = await typeNote('Cracked');

  fireEvent(screen.getByLabelText('Note on Flue'), 'blur');
  await flushUpdates();

  expect(await readNote(device)).toBe('Cracked');
});

test('stores text on leaving, without a question', async () => {
  const device = await typeNote('Cracked');

  await pressButton('Finish later');

  expect(screen.queryByRole('tab', { name: 'Checklist' })).toBeNull();
  expect(await readNote(device)).toBe('Cracked');
});

test('keeps a note typed without blur through backgrounding and a restart', async () => {
  const device = await typeNote('Cracked');

  await setAppState('background');
  await restartApp(device);
  await openEditor(device);

  expect(screen.getByLabelText('Note on Flue')).toHaveDisplayValue('Cracked');
});

test('shows the error of an invalid note', async () => {
  await typeNote('x'.repeat(5001));

  await pauseTyping();

  expect(screen.getByText('Use 5000 characters or fewer')).toBeOnTheScreen();
});

test('does not store an invalid note', async () => {
  const device = await typeNote('x'.repeat(5001));

  await pauseTyping();

  expect(await readNote(device)).toBeNull();
});

test('stores a valid change beside an invalid one', async () => {
  const device = await typeNote('x'.repeat(5001));

  await pressElement(getResultButton('Flue', 'Pass'));

  expect((await readItems(device))[0]).toMatchObject({ result: 'pass', note: null });
});

test('asks before leaving with an invalid value', async () => {
  await typeNote('x'.repeat(5001));

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('leaves when the invalid value is discarded', async () => {
  await typeNote('x'.repeat(5001));

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByRole('tab', { name: 'Checklist' })).toBeNull();
});

test('shows a failed save', async () => {
  await failToSaveNote();

  expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
});

test('keeps the input after a failed save', async () => {
  await failToSaveNote();

  expect(screen.getByLabelText('Note on Flue')).toHaveDisplayValue('x'.repeat(5000));
});

test('asks before leaving after a failed save', async () => {
  await failToSaveNote();

  await pressButton('Back');

  expect(screen.getByText('Your last changes couldn’t be saved.')).toBeOnTheScreen();
});

test('stores the input on Retry', async () => {
  const device = await failToSaveNote();
  await device.sqlConnection.executeSql('PRAGMA max_page_count = 10000', []);

  await pressButton('Retry');

  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  expect(await readNote(device)).toHaveLength(5000);
});

test('reads no other inspection when it saves a result', async () => {
  const device = await renderEditor();
  const executeSql = jest.spyOn(device.sqlConnection, 'executeSql');

  await pressElement(getResultButton('Flue', 'Pass'));

  const statements = executeSql.mock.calls.map(([sql]) => sql);
  expect(statements.filter((sql) => sql.includes('group by'))).toEqual([]);
});

test('shows what a second editor of the same inspection changed', async () => {
  const device = await renderEditor();
  await openEditor(device);
  await pressElement(getResultButton('Flue', 'Fail'));

  await pressButton('Back');
  await pressButton('Back');

  expect(getResultButton('Flue', 'Fail')).toBeChecked();
});
