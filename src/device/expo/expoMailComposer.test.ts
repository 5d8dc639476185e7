import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { buildNativeError, spyOnErrorLog } from '../../../test/nativeModules';

import { expoMailComposer } from './expoMailComposer';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer/build/MailComposer.types'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

const FIELDS = {
  recipients: ['sian@example.com'],
  bccRecipients: ['tom@example.com'],
  subject: 'Gas safety record',
  body: 'Please find it attached.',
};
const DRAFT = { ...FIELDS, attachmentUris: ['file:///cache/Gas%20safety.pdf'] };

beforeEach(() => {
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockReset().mockResolvedValue({ status: 'sent' });
});

test('fills in the composer', async () => {
  await expoMailComposer.composeMail(DRAFT);

  expect(composeAsync).toHaveBeenCalledWith({
    ...FIELDS,
    attachments: ['file:///cache/Gas%20safety.pdf'],
  });
});

test.each([
  ['sent', 'closed'],
  ['saved', 'closed'],
  ['undetermined', 'closed'],
  ['cancelled', 'cancelled'],
])('reports the status %s as %s', async (status, expected) => {
  composeAsync.mockResolvedValue({ status });

  expect(await expoMailComposer.composeMail(DRAFT)).toBe(expected);
});

test('is unavailable without a mail account', async () => {
  isAvailableAsync.mockResolvedValue(false);

  expect(await expoMailComposer.composeMail(DRAFT)).toBe('unavailable');
  expect(composeAsync).not.toHaveBeenCalled();
});

test('is unavailable when the composer fails', async () => {
  spyOnErrorLog();
  composeAsync.mockRejectedValue(buildNativeError('ERR_CANNOT_SEND_MAIL'));

  expect(await expoMailComposer.composeMail(DRAFT)).toBe('unavailable');
});
