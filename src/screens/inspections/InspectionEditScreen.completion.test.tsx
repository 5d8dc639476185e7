import { screen } from '@testing-library/react-native';

import { buildInspection } from '../../../dev/builders';
import { getTileCounts } from '../../../test/dashboardQueries';
import { drawStroke } from '../../../test/drawSignature';
import {
  buildDraft,
  buildItems,
  getResultButton,
  readEditedInspection,
  readItems,
  renderEditor,
  selectEditorTab,
} from '../../../test/editorActions';
import { enterText, pressButton, pressElement } from '../../../test/userActions';

function renderAnsweredDraft(overrides = {}, results = ['pass', 'pass', 'na']) {
  return renderEditor({
    inspections: [buildDraft({ expiryDate: '2028-01-09', overallResult: 'pass', ...overrides })],
    checklistItems: buildItems(results),
  });
}

async function readInspectionState(device) {
  return (await readEditedInspection(device)).state;
}

test('switches to the checklist and explains its first unanswered item', async () => {
  await renderAnsweredDraft({}, ['pass']);
  await selectEditorTab('Details');

  await pressButton('Mark complete');

  expect(screen.getByRole('tab', { name: 'Checklist' })).toBeSelected();
  expect(screen.getAllByText(/^Choose Pass, Fail or N\/A/)).toHaveLength(1);
});

test.each([
  [{ expiryDate: null }, 'Add an expiry date to complete this inspection'],
  [{ overallResult: null }, 'Choose an overall result to complete this inspection'],
])('switches to Details and explains %j', async (overrides, message) => {
  const device = await renderAnsweredDraft(overrides);

  await pressButton('Mark complete');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await readInspectionState(device)).toBe('draft');
});

test('ends reordering to show an unanswered item', async () => {
  await renderAnsweredDraft({}, []);
  await pressButton('Reorder');

  await pressButton('Mark complete');

  expect(screen.getByText(/^Choose Pass, Fail or N\/A/)).toBeOnTheScreen();
});

test('completes a periodic inspection without an expiry', async () => {
  const device = await renderAnsweredDraft({ type: 'periodic', expiryDate: null });

  await pressButton('Mark complete');

  expect(await readInspectionState(device)).toBe('complete');
});

test('stores text that was still being typed', async () => {
  const device = await renderAnsweredDraft();
  await selectEditorTab('Details');
  await enterText('Notes', 'Serviced too');

  await pressButton('Mark complete');

  expect(await readEditedInspection(device)).toMatchObject({
    state: 'complete',
    notes: 'Serviced too',
  });
});

test('returns to the Inspection Detail below, without opening a second one', async () => {
  await renderAnsweredDraft();

  await pressButton('Mark complete');
  await pressButton('Back');

  expect(getTileCounts().total).toBe(1);
});

test('stays a draft when an overall Pass with a failed item is not confirmed', async () => {
  const device = await renderAnsweredDraft({}, ['fail', 'pass', 'pass']);

  await pressButton('Mark complete');
  await pressButton('Change the result');

  expect(await readInspectionState(device)).toBe('draft');
});

test('completes an overall Pass with a failed item once it is confirmed', async () => {
  const device = await renderAnsweredDraft({}, ['fail', 'pass', 'pass']);

  await pressButton('Mark complete');
  await pressButton('Complete as Pass');

  expect(await readInspectionState(device)).toBe('complete');
});

test('asks once about unsaved strokes', async () => {
  await renderAnsweredDraft();
  await selectEditorTab('Signature');
  await drawStroke();

  await pressButton('Mark complete');
  await pressButton('Complete without it');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('asks whether the completed inspection replaces the last one', async () => {
  await renderEditor({
    inspections: [
      buildInspection({ id: 'previous' }),
      buildDraft({ expiryDate: '2028-01-09', overallResult: 'pass' }),
    ],
    checklistItems: [],
  });

  await pressButton('Mark complete');

  expect(screen.getByText('Does this replace the last one?')).toBeOnTheScreen();
});

test('shows no result buttons for a complete inspection', async () => {
  await renderAnsweredDraft({ state: 'complete' });

  expect(screen.getByText('This inspection is complete')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('signs a complete inspection without reopening it', async () => {
  const device = await renderAnsweredDraft({ state: 'complete' });
  await selectEditorTab('Signature');

  await drawStroke();
  await pressButton('Save');

  expect(await readEditedInspection(device)).toMatchObject({
    state: 'complete',
    signature: { strokes: [expect.any(Array)] },
  });
});

test('takes changes again after Reopen', async () => {
  const device = await renderAnsweredDraft({ state: 'complete' });

  await pressButton('Reopen');
  await pressElement(getResultButton('Flue', 'Fail'));

  expect((await readItems(device))[0].result).toBe('fail');
});
