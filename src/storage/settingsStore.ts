import type { Device } from '../device/device';
import { getDefaultRegion } from '../domain/region';
import { createDefaultSettings, type Settings, settingsSchema } from '../domain/settings';

const SETTINGS_KEY = 'settings';
const ONBOARDING_KEY = 'hasCompletedOnboarding';

export interface Preferences {
  settings: Settings;
  hasCompletedOnboarding: boolean;
}

export async function readSettings(device: Device): Promise<Settings> {
  const json = await device.keyValueStore.getItem(SETTINGS_KEY);
  if (json === null) return createDefaultSettings(getDefaultRegion(device.system.getRegionCode()));
  return settingsSchema.parse(JSON.parse(json));
}

export async function updateSettings(device: Device, changes: Partial<Settings>): Promise<void> {
  const settings = { ...(await readSettings(device)), ...changes };
  await device.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

export async function readPreferences(device: Device): Promise<Preferences> {
  return {
    settings: await readSettings(device),
    hasCompletedOnboarding: (await device.keyValueStore.getItem(ONBOARDING_KEY)) !== null,
  };
}

export async function markOnboardingComplete(device: Device): Promise<void> {
  await device.keyValueStore.setItem(ONBOARDING_KEY, 'true');
}
