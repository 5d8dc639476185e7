import { screen } from '@testing-library/react-native';

import { buildInspection, buildUnit } from '../../../dev/builders';
import { PDF_BYTES, selectDocument } from '../../../test/pickedFiles';
import { openInspectionDetail, openNewInspection } from '../../../test/recordActions';
import { readRecords } from '../../../test/renderApp';
import {
  doublePressButton,
  enterText,
  pickDate,
  pressButton,
  pressRadio,
} from '../../../test/userActions';

const EXPIRING_CERTIFICATE = buildInspection({
  inspectionDate: '2026-01-30',
  expiryDate: '2027-01-30',
  inspectorName: 'Rosa Okafor',
});

async function openCertificateForm(records = {}) {
  const device = await openNewInspection(records);
  await pressButton('File a certificate');
  return device;
}

async function openRenewalForm() {
  const device = await openInspectionDetail({ inspections: [EXPIRING_CERTIFICATE] });
  await pressButton('Renew');
  return device;
}

async function enterRequiredFields() {
  await pressButton(/12 months$/);
  await pressRadio('Pass');
}

async function attachPdf(device) {
  selectDocument(device, 'gas-record.pdf');
  await pressButton('Attach the certificate');
  await pressButton('Choose a file');
}

async function readPredecessorIds(device) {
  const { inspections } = await readRecords(device);
  return inspections.map(({ supersedesInspectionId }) => supersedesInspectionId);
}

describe('filing', () => {
  test('creates a complete inspection with no items', async () => {
    const device = await openCertificateForm();

    await pickDate('Inspection date', '2026-11-02');
    await enterRequiredFields();
    await enterText('Certificate reference', ' LGSR-1 ');
    await enterText('Name', 'Rosa Okafor');
    await pressButton('Save');

    expect(await readRecords(device)).toMatchObject({
      inspections: [
        {
          state: 'complete',
          inspectionDate: '2026-11-02',
          expiryDate: '2027-11-02',
          overallResult: 'pass',
          certificateRef: 'LGSR-1',
          inspectorName: 'Rosa Okafor',
        },
      ],
      checklistItems: [],
    });
  });

  test('mails the attached file with its original bytes', async () => {
    const device = await openCertificateForm({
      units: [buildUnit({ tenantEmail: 'tom@example.com' })],
    });
    await enterRequiredFields();
    await attachPdf(device);
    await pressButton('Save');

    await pressButton('Email to tenant');

    const uri = device.mailComposer.drafts[0].attachmentUris.at(-1);
    expect([...(await device.fileSystem.readBytes(uri))]).toEqual([...PDF_BYTES]);
  });

  test('does not store a file that was removed from the form', async () => {
    const device = await openCertificateForm();
    await enterRequiredFields();
    await attachPdf(device);

    await pressButton('Remove gas-record.pdf');
    await pressButton('Save');

    expect(await readRecords(device)).toMatchObject({ inspections: [{}], attachments: [] });
  });

  test('creates one record on a double tap', async () => {
    const device = await openCertificateForm();
    await enterRequiredFields();

    await doublePressButton('Save');

    expect((await readRecords(device)).inspections).toHaveLength(1);
  });

  test('requires an expiry date and a result', async () => {
    await openCertificateForm();

    await pressButton('Save');

    expect(screen.getByText('Add the expiry date from the certificate')).toBeOnTheScreen();
    expect(screen.getByText('Choose the result on the certificate')).toBeOnTheScreen();
  });

  test('stops requiring an expiry date when the type changes to periodic', async () => {
    await openCertificateForm();
    await pressButton('Save');

    await pressRadio('General periodic');

    expect(screen.queryByText('Add the expiry date from the certificate')).toBeNull();
  });

  test('shows no error while the form is being filled in', async () => {
    await openCertificateForm();

    await pressRadio('EICR');
    await pickDate('Inspection date', '2026-11-02');

    expect(screen.queryByText('Add the expiry date from the certificate')).toBeNull();
  });

  test('reports an expiry before the inspection date at once', async () => {
    await openCertificateForm();

    await pickDate('Expiry date', '2027-01-08');

    expect(screen.getByText(/must be later than the inspection date/)).toBeOnTheScreen();
  });

  test('"Save and add another" keeps the target and clears the rest', async () => {
    const device = await openCertificateForm({ units: [buildUnit()] });
    await pressRadio('Flat 1');
    await enterRequiredFields();
    await enterText('Certificate reference', 'LGSR-1');
    await attachPdf(device);

    await pressButton('Save and add another');

    expect(screen.getByRole('radio', { checked: true, name: 'Flat 1' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Certificate reference')).toHaveDisplayValue('');
    expect(screen.queryByText('gas-record.pdf')).toBeNull();
  });

  test('can be saved again after a full disk', async () => {
    const device = await openCertificateForm();
    await enterRequiredFields();
    await attachPdf(device);
    jest.spyOn(device.fileSystem, 'copyFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Save');
    expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();

    await pressButton('OK');
    await pressButton('Save');

    expect(await readRecords(device)).toMatchObject({ inspections: [{}], attachments: [{}] });
  });

  test('asks before discarding an attached file', async () => {
    await attachPdf(await openCertificateForm());

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('beside a current record of the same subject', () => {
  async function fileSecondCertificate(inspectionDate) {
    const device = await openCertificateForm({ inspections: [EXPIRING_CERTIFICATE] });
    await pickDate('Inspection date', inspectionDate);
    await enterRequiredFields();
    await pressButton('Save');
    return device;
  }

  test('"Replace it" supersedes the earlier record', async () => {
    const device = await fileSecondCertificate('2027-01-08');

    await pressButton('Replace it');

    expect(await readPredecessorIds(device)).toEqual([null, 'inspection-1']);
  });

  test.each(['Keep both', 'Close'])('"%s" leaves both records current', async (buttonName) => {
    const device = await fileSecondCertificate('2027-01-08');

    await pressButton(buttonName);

    expect(await readPredecessorIds(device)).toEqual([null, null]);
  });

  test('an older certificate is offered as history', async () => {
    await fileSecondCertificate('2025-02-01');

    await pressButton('Add to history');

    expect(screen.getByText('Renewed 30 Jan 2026')).toBeOnTheScreen();
  });
});

describe('renewing a record without items', () => {
  test('files a linked certificate with the same inspector and the gas anniversary', async () => {
    const device = await openRenewalForm();

    await pressButton(/Keeps the anniversary/);
    await pressRadio('Pass');
    await pressButton('Save');

    expect((await readRecords(device)).inspections[1]).toMatchObject({
      supersedesInspectionId: 'inspection-1',
      inspectorName: 'Rosa Okafor',
      expiryDate: '2028-01-30',
    });
  });

  test('refuses a date before the renewed record’s', async () => {
    await openRenewalForm();
    await pickDate('Inspection date', '2026-01-29');

    await pressButton('Save');

    expect(screen.getByText(/^Choose 30 Jan 2026 or later/)).toBeOnTheScreen();
  });

  test('can use the checklist instead', async () => {
    await openRenewalForm();

    await pressButton('Use the checklist instead');

    expect(screen.getByText('0 of 16 checked')).toBeOnTheScreen();
  });

  test('creates no draft when the user keeps the form’s input', async () => {
    const device = await openRenewalForm();
    await enterText('Certificate reference', 'LGSR-2');

    await pressButton('Use the checklist instead');
    await pressButton('Keep editing');

    expect((await readRecords(device)).inspections).toHaveLength(1);
  });
});
