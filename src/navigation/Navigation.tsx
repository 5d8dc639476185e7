import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { useReminderLifecycle } from '../hooks/useReminderLifecycle';
import { DialogProvider } from '../providers/DialogProvider';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/theme';

import { PhotoRecovery } from './PhotoRecovery';
import { ReminderTapListener } from './ReminderTapListener';
import { RootNavigator } from './RootNavigator';

export function Navigation(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);
  useReminderLifecycle();

  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <DialogProvider>
        <RootNavigator />
        {isReady && <ReminderTapListener />}
        {isReady && <PhotoRecovery />}
      </DialogProvider>
    </NavigationContainer>
  );
}
