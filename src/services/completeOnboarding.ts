import type { Region } from '../domain/region';
import { markOnboardingComplete, updateSettings } from '../storage/settingsStore';

import type { Services } from './services';

interface OnboardingAnswers {
  region: Region;
  shouldRequestPermission: boolean;
}

export async function completeOnboarding(
  { device }: Services,
  { region, shouldRequestPermission }: OnboardingAnswers,
): Promise<void> {
  if (shouldRequestPermission) await device.reminderScheduler.requestPermission();
  await updateSettings(device, { region });
  await markOnboardingComplete(device);
}
