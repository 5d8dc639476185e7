import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import type { MailComposer, MailDraft, MailOutcome } from '../sharing';

import { logError } from './nativeErrors';

async function composeMail({ attachmentUris, ...fields }: MailDraft): Promise<MailOutcome> {
  try {
    if (!(await isAvailableAsync())) return 'unavailable';
    const { status } = await composeAsync({ ...fields, attachments: attachmentUris });
    return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'closed';
  } catch (error) {
    // The composer can fail although mail was reported as available.
    logError(`Failed to compose mail: attachmentCount=${attachmentUris.length}`, error);
    return 'unavailable';
  }
}

export const expoMailComposer: MailComposer = { composeMail };
