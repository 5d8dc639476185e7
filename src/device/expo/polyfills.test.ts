import createCalendar from 'ical-generator';

import { installPolyfills } from './polyfills';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid', getRandomValues: jest.fn() }));

test('lets ical-generator create an event in a runtime without crypto', () => {
  delete globalThis.crypto;

  installPolyfills();

  expect(createCalendar().createEvent({ start: new Date() }).id()).toBe('native-uuid');
});

test('keeps a runtime’s own crypto', () => {
  const runtimeCrypto = {};
  Object.assign(globalThis, { crypto: runtimeCrypto });

  installPolyfills();

  expect(globalThis.crypto).toBe(runtimeCrypto);
});
