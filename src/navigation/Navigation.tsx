import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { PhotoRecovery } from './PhotoRecovery';
import { RootNavigator } from './RootNavigator';
import type { RootParams } from './routes';
import { useReminderTaps } from './useReminderTaps';
import { useReminderLifecycle } from '../hooks/useReminderLifecycle';
import { DialogProvider } from '../providers/DialogProvider';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/theme';

export function Navigation(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigation = useNavigationContainerRef<RootParams>();
  const [isReady, setIsReady] = useState(false);
  useReminderLifecycle();
  useReminderTaps(navigation, isReady);

  return (
    <NavigationContainer ref={navigation} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <DialogProvider>
        <RootNavigator />
        {isReady && <PhotoRecovery />}
      </DialogProvider>
    </NavigationContainer>
  );
}
