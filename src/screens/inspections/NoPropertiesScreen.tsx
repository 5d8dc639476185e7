import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { StackHeader } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { t } from '../../i18n/translate';

/** Shown instead of a form that needs a property. */
export function NoPropertiesScreen({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader isForm title={title} />}>
      <ScrollContent>
        <EmptyState
          icon="home-plus-outline"
          title={t('newInspection.noProperties.title')}
          message={t('newInspection.noProperties.message')}
          action={{
            label: t('newInspection.noProperties.action'),
            icon: 'plus',
            onPress: () => navigation.dispatch(StackActions.replace('PropertyForm')),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
