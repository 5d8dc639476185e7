import { screen, within } from '@testing-library/react-native';

import { buildChecklistItem, buildInspection, buildProperty } from '../dev/builders';
import type { FakeDevice } from '../dev/fakes/fakeDevice';
import type { ChecklistItem } from '../src/domain/checklistItem';
import type { Inspection } from '../src/domain/inspection';
import type { Records } from '../src/domain/records';

import { advanceTime, flushUpdates, readRecords, renderApp } from './renderApp';
import { pressButton, pressElement, tapReminder } from './userActions';

const ITEM_TEXTS = ['Flue', 'Vents', 'Pipework'];
const TYPING_PAUSE_MS = 1000;

/** A gas draft dated today, without an expiry or a result. */
export function buildDraft(overrides: Partial<Inspection> = {}) {
  return buildInspection({
    state: 'draft',
    inspectionDate: '2027-01-09',
    expiryDate: null,
    overallResult: null,
    ...overrides,
  });
}

/** The items Flue, Vents and Pipework, as `item-1` to `item-3`. */
export function buildItems(results: ChecklistItem['result'][] = []) {
  return ITEM_TEXTS.map((text, order) =>
    buildChecklistItem({ id: `item-${order + 1}`, order, text, result: results[order] ?? null }),
  );
}

export async function openEditor(device: FakeDevice) {
  await tapReminder(device);
  await pressButton('Edit');
}

/** Starts the app and opens the editor of `inspection-1`. */
export async function renderEditor(records: Partial<Records> = {}) {
  const device = await renderApp({
    properties: [buildProperty()],
    inspections: [buildDraft()],
    checklistItems: buildItems(),
    ...records,
  });
  await openEditor(device);
  return device;
}

export async function selectEditorTab(name: 'Checklist' | 'Details' | 'Signature') {
  await pressElement(screen.getByRole('tab', { name }));
}

export function getResultButton(itemText: string, name: 'Pass' | 'Fail' | 'N/A') {
  return within(screen.getByLabelText(itemText)).getByRole('radio', { name });
}

export async function chooseItemAction(itemText: string, action: string) {
  await pressButton(`Actions for ${itemText}`);
  await pressButton(action);
}

export async function pauseTyping() {
  await advanceTime(TYPING_PAUSE_MS);
  await flushUpdates();
}

export async function readEditedInspection(device: FakeDevice) {
  return (await readRecords(device)).inspections.find(({ id }) => id === 'inspection-1');
}

/** In checklist order. */
export async function readItems(device: FakeDevice) {
  const { checklistItems } = await readRecords(device);
  return checklistItems.sort((first, second) => first.order - second.order);
}
