import { pickDate, pressButton, tapReminder } from '../preview';
import type { Scene } from '../scene';

const UNSENT_GAS_ID = 'weaver-1-gas-0';
const WHOLE_PROPERTY_ID = 'canal-alarm';

/** Opens the inspection, then presses the buttons in order. */
function createSteps(inspectionId: string, ...buttonNames: (string | RegExp)[]) {
  return async (page) => {
    await tapReminder(page, inspectionId);
    for (const name of buttonNames) await pressButton(page, name);
  };
}

const STATUS_ROW = /Not sent to|Copy given to|Tenant copies/;
const openDeliveryForm = createSteps(WHOLE_PROPERTY_ID, STATUS_ROW, 'Record a copy');

export const reportsScenes: Scene[] = [
  {
    name: 'report',
    data: 'sample',
    isMain: true,
    open: createSteps('alder-2-gas', 'Generate PDF'),
  },
  { name: 'report-draft', data: 'long', open: createSteps('alder-2-gas-draft', 'Generate PDF') },
  {
    name: 'report-progress',
    data: 'sample',
    beforeLaunch: (device) => {
      device.pdfPrinter.printToFile = () => new Promise(() => undefined);
    },
    open: createSteps(UNSENT_GAS_ID, 'Email to tenant'),
  },
  {
    name: 'report-error',
    data: 'sample',
    beforeLaunch: (device) => {
      device.pdfPrinter.isFailing = true;
    },
    open: createSteps(UNSENT_GAS_ID, 'Generate PDF'),
  },
  { name: 'email-disabled', data: 'sample', open: createSteps('alder-3-gas') },
  { name: 'email-unit-without-address', data: 'sample', open: createSteps(WHOLE_PROPERTY_ID) },
  {
    name: 'email-sent-question',
    data: 'sample',
    open: createSteps(WHOLE_PROPERTY_ID, 'Email to tenant'),
  },
  {
    name: 'email-no-account',
    data: 'sample',
    beforeLaunch: (device) => {
      device.mailComposer.outcome = 'unavailable';
    },
    open: createSteps(WHOLE_PROPERTY_ID, 'Email to tenant'),
  },
  {
    name: 'email-missing-file',
    data: 'sample',
    beforeLaunch: (device) => device.fileSystem.deleteDirectory('file:///documents/attachments'),
    open: createSteps(UNSENT_GAS_ID, 'Email to tenant'),
  },
  {
    name: 'deliveries-due',
    data: 'sample',
    isMain: true,
    open: createSteps(UNSENT_GAS_ID, STATUS_ROW),
  },
  {
    name: 'deliveries-log',
    data: 'sample',
    isMain: true,
    open: createSteps(WHOLE_PROPERTY_ID, STATUS_ROW, 'Email Apartment 1', 'Yes, I sent it'),
  },
  {
    name: 'deliveries-long',
    data: 'long',
    open: createSteps(WHOLE_PROPERTY_ID, STATUS_ROW, /^Email Apartment 1/, 'Yes, I sent it'),
  },
  {
    name: 'deliveries-new-tenant',
    data: 'sample',
    beforeLaunch: async (device) => {
      await device.sqlConnection.executeSql(
        'UPDATE units SET tenant_name = ?, tenant_changed_at = ? WHERE id = ?',
        ['Mia Kowalski', new Date().toISOString(), 'alder-1'],
      );
    },
    open: createSteps('alder-1-eicr', STATUS_ROW),
  },
  { name: 'deliveries-empty', data: 'sample', open: createSteps('alder-3-gas', STATUS_ROW) },
  {
    name: 'deliveries-delete',
    data: 'sample',
    open: createSteps('alder-1-eicr', STATUS_ROW, /^Delete the copy/),
  },
  { name: 'delivery-form', data: 'sample', isMain: true, open: openDeliveryForm },
  {
    name: 'delivery-form-error',
    data: 'long',
    open: async (page) => {
      await openDeliveryForm(page);
      await pickDate(page, 'Date given', '2027-02-01');
      await pressButton(page, 'Save');
    },
  },
];
