import type { ReactElement } from 'react';

import { TabHeader } from '../components/common/Header';
import { LoadError } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { t } from '../i18n/translate';

interface FatalErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown when the app cannot start or a render throws. It needs no services or navigation. */
export function FatalErrorScreen({ error, onRetry }: FatalErrorScreenProps): ReactElement {
  return (
    <Screen
      header={<TabHeader overline={t('common.appName')} title={t('errors.unexpected.title')} />}
    >
      <ScrollContent>
        <LoadError error={error} onRetry={onRetry} />
      </ScrollContent>
    </Screen>
  );
}
