import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';

import { AppError } from '../../domain/errors';
import type { HapticFeedback, System } from '../system';

import { logError } from './nativeErrors';

const NOTIFICATION_FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

function playHaptic(feedback: HapticFeedback): void {
  const playback =
    feedback === 'selection'
      ? selectionAsync()
      : notificationAsync(NOTIFICATION_FEEDBACK_TYPES[feedback]);
  playback.catch((error: unknown) => logError(`Haptic failed: feedback=${feedback}`, error));
}

// `canOpenURL` is not called first: it returns false for schemes that the app has not declared.
async function openLink(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (cause) {
    throw new AppError('linkUnsupported', `No handler: url=${url}`, { cause });
  }
}

export const expoSystem: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  createId: randomUUID,
  getRegionCode: () => getLocales()[0].regionCode,
  playHaptic,
  openLink,
  openSettings: () => Linking.openSettings(),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  hideSplashScreen,
  logError,
};
