import { buildUnit } from '../../dev/builders';

import { getMailRecipients } from './mailRecipients';

test('joint tenants of one unit are not in BCC', () => {
  const unit = buildUnit({
    tenantEmail: 'a@example.com',
    additionalTenantEmails: ['b@example.com'],
  });

  expect(getMailRecipients([unit])).toMatchObject({
    emails: ['a@example.com', 'b@example.com'],
    isBcc: false,
  });
});

test('an address that two units share is listed once', () => {
  const units = [
    buildUnit({ tenantEmail: 'Agent@example.com' }),
    buildUnit({ id: 'unit-2', tenantEmail: 'agent@example.com' }),
  ];

  expect(getMailRecipients(units).emails).toEqual(['agent@example.com']);
});
