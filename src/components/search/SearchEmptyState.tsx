import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n/translate';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

/** `noneLeft` is for a list whose last result was edited or deleted after it was opened. */
export function SearchEmptyState({
  reason,
}: {
  reason: 'prompt' | 'noResults' | 'noneLeft';
}): ReactElement {
  return (
    <ScrollContent>
      {/* The wrapper keeps the message at the top, clear of the keyboard. */}
      <View>
        <EmptyState
          icon={reason === 'prompt' ? 'magnify' : 'magnify-close'}
          title={t(`search.${reason}.title`)}
          message={t(`search.${reason}.message`)}
        />
      </View>
    </ScrollContent>
  );
}
