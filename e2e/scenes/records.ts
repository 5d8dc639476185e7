import { openTab, pickDate, pressButton, pressRadio, tapReminder } from '../preview';
import type { Scene } from '../scene';

function openDetail(inspectionId: string, ...buttonNames: (string | RegExp)[]) {
  return async (page) => {
    await tapReminder(page, inspectionId);
    for (const name of buttonNames) await pressButton(page, name);
  };
}

/** The list renders its rows as they come into sight, so it is scrolled step by step. */
function scrollDetail(inspectionId: string, stepCount: number) {
  return async (page) => {
    await tapReminder(page, inspectionId);
    await page.getByRole('button', { name: 'Generate PDF' }).hover();
    for (let step = 0; step < stepCount; step += 1) {
      await page.mouse.wheel(0, 500);
      await page.waitForTimeout(150);
    }
  };
}

async function openNewInspection(page) {
  await openTab(page, 'Inspections');
  await pressButton(page, 'New inspection');
}

async function openCertificateForm(page, propertyName: string | RegExp = 'Alder House') {
  await openNewInspection(page);
  await pressRadio(page, propertyName);
  await pressButton(page, /^File a certificate/);
}

async function fillCertificate(page, inspectionDate: string) {
  await openCertificateForm(page);
  await pressRadio(page, 'Flat 1');
  await pickDate(page, 'Inspection date', inspectionDate);
  await pressButton(page, /12 months$/);
  await pressRadio(page, 'Pass');
}

function selectPdf(device) {
  device.documentPicker.selectDocument = async () => ({
    name: 'gas-record-flat-1.pdf',
    bytes: new TextEncoder().encode('%PDF-1.7'.padEnd(217_000)),
  });
}

async function markEditedAfterSigning(device) {
  await device.sqlConnection.executeSql(
    'UPDATE inspections SET edited_after_signing_at = updated_at',
    [],
  );
}

async function unlinkWeaverGas(device) {
  await device.sqlConnection.executeSql(
    "UPDATE inspections SET supersedes_inspection_id = NULL WHERE property_id = 'weaver'",
    [],
  );
}

/** Every way to the form needs a property, so the properties are deleted while it is open. */
async function openNewInspectionWithoutProperties(page) {
  await openNewInspection(page);
  await tapReminder(page, 'weaver-epc');
  await pressButton(page, 'More actions');
  await page.evaluate(() =>
    window.previewDevice.sqlConnection.executeSql('DELETE FROM properties', []),
  );
  await pressButton(page, /^No longer needed/);
  await pressButton(page, 'Go back');
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
}

const detailScenes: Scene[] = [
  { name: 'inspection-detail', isMain: true, open: openDetail('weaver-1-gas-0') },
  { name: 'inspection-detail-checklist', isMain: true, open: scrollDetail('alder-2-gas', 2) },
  {
    name: 'inspection-detail-history',
    beforeLaunch: markEditedAfterSigning,
    open: scrollDetail('weaver-1-gas-0', 6),
  },
  { name: 'inspection-detail-expiring', open: openDetail('alder-1-gas') },
  { name: 'inspection-detail-overdue', open: openDetail('alder-2-gas') },
  { name: 'inspection-detail-draft', open: openDetail('alder-2-gas-draft') },
  { name: 'inspection-detail-failed', isMain: true, open: openDetail('alder-3-eicr') },
  { name: 'inspection-detail-repair', open: openDetail('alder-3-eicr', 'Record repair') },
  {
    name: 'inspection-detail-repaired',
    open: openDetail('alder-3-eicr', 'Record repair', /^Today/),
  },
  { name: 'inspection-detail-renewed', open: openDetail('weaver-1-gas-1') },
  { name: 'inspection-detail-archived', open: openDetail('alder-licence') },
  { name: 'inspection-detail-certificate', open: openDetail('weaver-epc') },
  { name: 'inspection-detail-menu', open: openDetail('weaver-1-gas-0', 'More actions') },
  {
    name: 'inspection-detail-unlink',
    open: openDetail('weaver-1-gas-0', 'More actions', /^Unlink/),
  },
  {
    name: 'inspection-detail-delete',
    open: openDetail('weaver-1-gas-0', 'More actions', 'Delete'),
  },
  { name: 'inspection-detail-not-found', open: openDetail('deleted-inspection') },
  { name: 'inspection-detail-long-text', data: 'long', open: openDetail('alder-2-gas') },
  { name: 'inspection-detail-long-notes', data: 'long', open: scrollDetail('alder-2-gas', 1) },
];

const newInspectionScenes: Scene[] = [
  {
    name: 'new-inspection',
    isMain: true,
    open: async (page) => {
      await openTab(page, 'Properties');
      await pressButton(page, /^Alder House/);
      await pressButton(page, 'New inspection');
      await pressRadio(page, 'Flat 2');
    },
  },
  {
    name: 'new-inspection-error',
    open: async (page) => {
      await openNewInspection(page);
      await pressButton(page, 'Start inspection');
    },
  },
  {
    name: 'new-inspection-custom',
    open: async (page) => {
      await openNewInspection(page);
      await pressRadio(page, 'Alder House');
      await pressRadio(page, /^Custom/);
    },
  },
  { name: 'new-inspection-no-properties', open: openNewInspectionWithoutProperties },
  {
    name: 'new-inspection-long-text',
    data: 'long',
    open: async (page) => {
      await openNewInspection(page);
      await pressRadio(page, /^Alder House/);
    },
  },
];

const certificateScenes: Scene[] = [
  { name: 'add-record', open: (page) => pressButton(page, /^Canal View.*1 missing/) },
  { name: 'certificate-form', isMain: true, open: openCertificateForm },
  {
    name: 'certificate-form-filled',
    beforeLaunch: selectPdf,
    open: async (page) => {
      await fillCertificate(page, '2027-01-04');
      await pressButton(page, /^Attach the certificate/);
      await pressButton(page, /^Choose a file/);
      await page.getByRole('textbox', { name: 'Company' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'certificate-form-error',
    open: async (page) => {
      await openCertificateForm(page);
      await pressButton(page, 'Save');
    },
  },
  { name: 'certificate-form-renewal', open: openDetail('weaver-epc', 'Renew') },
  {
    name: 'renewal-link-replace',
    isMain: true,
    open: async (page) => {
      await fillCertificate(page, '2027-01-04');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'renewal-link-history',
    open: async (page) => {
      await fillCertificate(page, '2025-01-20');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'renewal-link-several',
    beforeLaunch: unlinkWeaverGas,
    open: openDetail('weaver-1-gas-0', 'More actions', /^Link to another record/),
  },
];

export const recordsScenes: Scene[] = [
  ...detailScenes,
  ...newInspectionScenes,
  ...certificateScenes,
].map((scene) => ({ data: 'sample', ...scene }));
