import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDialogs } from '../providers/dialogsContext';
import { useDevice } from '../providers/servicesContext';

/** Opens the inspection of a tapped reminder, including the tap that launched the app. */
export function ReminderTapListener(): null {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { reminderScheduler } = useDevice();

  useEffect(
    () =>
      reminderScheduler.subscribeToTaps((inspectionId) => {
        // An open sheet would seem to be about the inspection that appears behind it.
        dialogs.dismissSheet();
        navigation.dispatch(StackActions.push('InspectionDetail', { inspectionId }));
      }),
    [navigation, dialogs, reminderScheduler],
  );
  return null;
}
