import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootParams } from './routes';
import { useDevice } from '../providers/servicesContext';

/** Opens the inspection of a tapped reminder, including the tap that launched the app. */
export function useReminderTaps(
  navigation: NavigationContainerRef<RootParams>,
  isNavigationReady: boolean,
): void {
  const { reminderScheduler } = useDevice();
  useEffect(() => {
    if (!isNavigationReady) return;
    return reminderScheduler.subscribeToTaps((inspectionId) => {
      navigation.dispatch(StackActions.push('InspectionDetail', { inspectionId }));
    });
  }, [navigation, isNavigationReady, reminderScheduler]);
}
