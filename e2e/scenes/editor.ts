import type { Page } from '@playwright/test';

import { openEditor } from '../editorActions';
import { enterText, openTab, pickDate, pressButton, pressRadio } from '../preview';
import type { Scene } from '../scene';

type Step = (page: Page) => Promise<unknown>;

const press =
  (name: string | RegExp): Step =>
  (page) =>
    pressButton(page, name);
const edit =
  (inspectionId: string): Step =>
  (page) =>
    openEditor(page, inspectionId);
const openDraft: Step = (page) => openEditor(page);
const openDetails: Step = (page) => openTab(page, 'Details');
const pickPastExpiry: Step = (page) => pickDate(page, 'Expiry date', '2027-01-02');
const openItemActions = press(/^Actions for Visible pipework/);

async function openTemplates(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /Checklist templates/);
}

async function fillDetails(page: Page) {
  await enterText(page, 'Certificate reference', 'LGSR-20417');
  await pressButton(page, /12 months$/);
  await pressRadio(page, 'Pass');
}

async function failToSave(page: Page) {
  await page.evaluate(() => {
    window.previewDevice.sqlConnection.executeSql = () => Promise.reject(new Error('disk is full'));
  });
  await pressRadio(page, 'N/A');
}

function createScene(name: string, steps: Step[], options: Partial<Scene> = {}): Scene {
  async function open(page: Page) {
    for (const step of steps) await step(page);
  }
  return { name, data: 'sample', open, ...options };
}

export const editorScenes: Scene[] = [
  createScene('editor-checklist', [openDraft], { isMain: true }),
  createScene('editor-checklist-long-text', [openDraft], { data: 'long' }),
  createScene('editor-checklist-60-items', [edit('long-draft')], { data: 'usual' }),
  createScene('editor-checklist-empty', [edit('weaver-epc'), press('Reopen')]),
  createScene('editor-checklist-unanswered', [openDraft, press('Mark complete')]),
  createScene('editor-checklist-undo', [openDraft, press('Pass the rest')]),
  createScene('editor-reorder', [openDraft, press('Reorder')]),
  createScene('editor-item-actions', [openDraft, openItemActions]),
  createScene('editor-item-rename', [openDraft, openItemActions, press('Rename')]),
  createScene('editor-item-delete', [openDraft, openItemActions, press('Delete')]),
  createScene('editor-item-add-error', [openDraft, press('Add item'), press('Add')]),
  createScene('editor-save-failed', [
    openDraft,
    (page) => page.getByText('Draft saved').waitFor(),
    failToSave,
  ]),
  createScene('editor-details', [openDraft, openDetails, fillDetails], { isMain: true }),
  createScene('editor-details-long-text', [openDraft, openDetails], { data: 'long' }),
  createScene('editor-details-missing', [
    openDraft,
    press('Pass the rest'),
    openDetails,
    (page) => pickDate(page, 'Inspection date', '2027-01-04'),
    press('Mark complete'),
  ]),
  createScene('editor-details-date-error', [openDraft, openDetails, pickPastExpiry]),
  createScene('editor-discard', [openDraft, openDetails, pickPastExpiry, press('Finish later')]),
  createScene('editor-pass-with-failures', [
    openDraft,
    press('Pass the rest'),
    openDetails,
    fillDetails,
    press('Mark complete'),
  ]),
  createScene('editor-read-only', [edit('alder-2-gas')]),
  createScene('editor-read-only-details', [edit('alder-2-gas'), openDetails]),
  createScene('editor-read-only-empty', [edit('weaver-epc')]),
  createScene('templates', [openTemplates], { isMain: true }),
  createScene('template-edit', [openTemplates, press(/Gas safety/)], { isMain: true }),
  createScene('template-reset', [
    openTemplates,
    press(/Gas safety/),
    openItemActions,
    press('Move up'),
    press('Reset to default'),
  ]),
];
