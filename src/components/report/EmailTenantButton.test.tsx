import { screen } from '@testing-library/react-native';

import { buildAttachment, buildInspection, buildUnit } from '../../../dev/builders';
import { openInspectionDetail } from '../../../test/recordActions';
import { readRecords } from '../../../test/renderApp';
import { doublePressButton, pressButton } from '../../../test/userActions';

const ROOMS = ['Ada', 'Ben', 'Cy', 'Di'].map((tenantName, roomIndex) =>
  buildUnit({
    id: `room-${roomIndex + 1}`,
    label: `Room ${roomIndex + 1}`,
    tenantName,
    tenantEmail: tenantName === 'Di' ? null : `${tenantName.toLowerCase()}@example.com`,
  }),
);
const WHOLE_PROPERTY = { units: ROOMS, inspections: [buildInspection()] };

function openInspection(records = {}) {
  return openInspectionDetail({
    units: [buildUnit({ tenantName: 'Priya Nair', tenantEmail: 'priya@example.com' })],
    inspections: [buildInspection({ unitId: 'unit-1' })],
    ...records,
  });
}

describe('the mail', () => {
  test('has a subject and a short body', async () => {
    const landlord = { name: 'Siân O’Brien', address: null, phone: null, email: null };
    const device = await openInspection({ landlord });

    await pressButton('Email to tenant');

    expect(device.mailComposer.drafts[0]).toMatchObject({
      subject: 'Gas safety report: Alder House, Flat 1',
      body: [
        'Hello Priya Nair,',
        'Here is your copy of the inspection report for Alder House, Flat 1.',
        'Gas safety, inspected 1 June 2026',
        'Please keep it for your records.',
        'Kind regards,\nSiân O’Brien',
      ].join('\n\n'),
    });
  });

  test('carries an attachment’s original bytes under its display name', async () => {
    const device = await openInspection({ attachments: [buildAttachment()] });

    await pressButton('Email to tenant');

    const [, uri] = device.mailComposer.drafts[0].attachmentUris;
    expect(uri).toMatch(/\/gas-record\.pdf$/);
    expect(await device.fileSystem.readText(uri)).toBe('content of attachment-1.pdf');
  });

  test('shows progress while the report is being printed', async () => {
    const device = await openInspection();
    device.pdfPrinter.printToFile = () => new Promise(() => undefined);

    await pressButton('Email to tenant');

    expect(screen.getByRole('button', { name: 'Email to tenant' })).toBeBusy();
  });

  test('is composed once on a double tap', async () => {
    const device = await openInspection();

    await doublePressButton('Email to tenant');

    expect(device.mailComposer.drafts).toHaveLength(1);
  });
});

describe('with an attachment whose file is missing', () => {
  async function pressEmail() {
    const device = await openInspection({ attachments: [buildAttachment()] });
    await device.fileSystem.deleteFile('file:///documents/attachments/attachment-1.pdf');
    await pressButton('Email to tenant');
    return device;
  }

  test('names the file before composing', async () => {
    const device = await pressEmail();

    expect(screen.getByText(/^gas-record\.pdf wasn’t in the backup/)).toBeOnTheScreen();
    expect(device.mailComposer.drafts).toEqual([]);
  });

  test('can send the report alone', async () => {
    const device = await pressEmail();

    await pressButton('Send without it');

    expect(device.mailComposer.drafts[0].attachmentUris).toHaveLength(1);
  });
});

describe('for a whole property with four rooms and three addresses', () => {
  test('addresses the three in BCC', async () => {
    const device = await openInspection(WHOLE_PROPERTY);

    await pressButton('Email to tenant');

    expect(device.mailComposer.drafts[0]).toMatchObject({
      recipients: [],
      bccRecipients: ['ada@example.com', 'ben@example.com', 'cy@example.com'],
    });
  });

  test('names the fourth room', async () => {
    await openInspection(WHOLE_PROPERTY);

    expect(screen.getByText('Room 4 has no email address.')).toBeOnTheScreen();
  });

  test('names no tenant in the subject, the body or the report', async () => {
    const device = await openInspection(WHOLE_PROPERTY);

    await pressButton('Email to tenant');

    const [{ subject, body }] = device.mailComposer.drafts;
    const [{ html }] = device.pdfPrinter.jobs;
    expect(`${subject} ${body} ${html}`).not.toMatch(/\b(Ada|Ben|Cy|Di)\b|@example/);
  });

  test('logs a delivery for the three only', async () => {
    const device = await openInspection(WHOLE_PROPERTY);

    await pressButton('Email to tenant');
    await pressButton('Yes, I sent it');

    const { deliveries } = await readRecords(device);
    expect(deliveries.map(({ unitLabel }) => unitLabel)).toEqual(['Room 1', 'Room 2', 'Room 3']);
  });
});

describe('after the composer closes', () => {
  test('Yes logs the delivery', async () => {
    const device = await openInspection();

    await pressButton('Email to tenant');
    await pressButton('Yes, I sent it');

    expect((await readRecords(device)).deliveries).toMatchObject([
      {
        deliveredDate: '2027-01-09',
        method: 'email',
        recipientName: 'Priya Nair',
        recipientEmails: ['priya@example.com'],
      },
    ]);
  });

  test('No logs nothing', async () => {
    const device = await openInspection();

    await pressButton('Email to tenant');
    await pressButton('No');

    expect((await readRecords(device)).deliveries).toEqual([]);
  });

  test('a cancelled mail raises no question', async () => {
    const device = await openInspection();
    device.mailComposer.outcome = 'cancelled';

    await pressButton('Email to tenant');

    expect(device.mailComposer.drafts).toHaveLength(1);
    expect(screen.queryByText('Did you send the email?')).toBeNull();
  });

  test('a draft raises no question', async () => {
    const device = await openInspection({ inspections: [buildInspection({ state: 'draft' })] });

    await pressButton('Email to tenant');

    expect(device.mailComposer.drafts[0].subject).toBe('Gas safety report (draft): Alder House');
    expect(screen.queryByText('Did you send the email?')).toBeNull();
  });
});

describe('without a mail account', () => {
  async function pressEmail(records = {}) {
    const device = await openInspection(records);
    device.mailComposer.outcome = 'unavailable';
    await pressButton('Email to tenant');
    return device;
  }

  test('shows a notice with the address', async () => {
    await pressEmail();

    expect(screen.getByText('No mail account is set up')).toBeOnTheScreen();
    expect(screen.getByText(/Send it to priya@example\.com\.$/)).toBeOnTheScreen();
  });

  test('shares the report, then each attachment', async () => {
    const device = await pressEmail({ attachments: [buildAttachment()] });

    await pressButton('Share');
    await pressButton('Share');

    expect(device.shareSheet.sharedFiles.map(({ name }) => name)).toEqual([
      'Gas safety - Alder House Flat 1 - 2026-06-01.pdf',
      'gas-record.pdf',
    ]);
  });

  test('asks whether it was sent after sharing', async () => {
    await pressEmail();

    await pressButton('Share');

    expect(screen.getByText('Did you send the email?')).toBeOnTheScreen();
  });

  test('asks nothing when the notice is cancelled', async () => {
    await pressEmail();

    await pressButton('Cancel');

    expect(screen.queryByText('Did you send the email?')).toBeNull();
  });
});

describe('without an address', () => {
  test('the button is disabled', async () => {
    await openInspection({ units: [buildUnit()] });

    expect(screen.getByRole('button', { name: 'Email to tenant' })).toBeDisabled();
  });

  test('the hint opens the unit’s form', async () => {
    await openInspection({ units: [buildUnit()] });

    await pressButton('No email address yet. Add one');

    expect(screen.getByDisplayValue('Flat 1')).toBeOnTheScreen();
  });

  test('on a property with no units, the hint opens the form for a new unit', async () => {
    await openInspection({ units: [], inspections: [buildInspection()] });

    await pressButton('No tenant yet. Add a unit');

    expect(screen.getByRole('heading', { name: 'Add unit' })).toBeOnTheScreen();
  });
});
