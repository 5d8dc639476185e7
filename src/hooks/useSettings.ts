import { type QueryClient, useSuspenseQuery } from '@tanstack/react-query';

import type { Device } from '../device/device';
import type { Settings } from '../domain/settings';
import { useDevice } from '../providers/servicesContext';
import { type Preferences, readPreferences, updateSettings } from '../storage/settingsStore';

import { useWrite } from './useWrite';

const PREFERENCES_KEY = ['preferences'];

/** Call before the first render, so that the hooks below never suspend. */
export async function preloadPreferences(queryClient: QueryClient, device: Device): Promise<void> {
  queryClient.setQueryData(PREFERENCES_KEY, await readPreferences(device));
}

function usePreferences(): Preferences {
  const device = useDevice();
  return useSuspenseQuery({ queryKey: PREFERENCES_KEY, queryFn: () => readPreferences(device) })
    .data;
}

export function useSettings(): Settings {
  return usePreferences().settings;
}

export function useHasCompletedOnboarding(): boolean {
  return usePreferences().hasCompletedOnboarding;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  return useWrite(({ device }, changes: Partial<Settings>) => updateSettings(device, changes));
}
