import { getRandomValues, randomUUID } from 'expo-crypto';

/** Adds the globals that dependencies need and that Hermes, React Native and Expo lack. */
export function installPolyfills(): void {
  // ical-generator calls `crypto.randomUUID` for every event, even one that is given an id.
  if (!('crypto' in globalThis)) {
    Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });
  }
}
