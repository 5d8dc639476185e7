import type { ReactElement } from 'react';

import { HeaderButton, StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { ResultCard } from '../../components/inspectionDetail/ResultCard';
import { usePortfolio } from '../../hooks/usePortfolio';
import { getInspectionName, getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';

export function InspectionDetailScreen({
  route,
  navigation,
}: RootScreenProps<'InspectionDetail'>): ReactElement {
  const { inspectionId } = route.params;
  const query = usePortfolio();
  const inspection = query.data?.inspectionsById.get(inspectionId);
  if (!inspection) return <FallbackScreen title={t('inspectionDetail.title')} query={query} />;

  return (
    <Screen
      header={
        <StackHeader
          title={getInspectionName(inspection, inspection.property.region)}
          subtitle={getTargetName(inspection)}
          actions={
            <HeaderButton
              icon="pencil-outline"
              label={t('common.edit')}
              onPress={() => navigation.navigate('InspectionEdit', { inspectionId })}
            />
          }
        />
      }
    >
      <ScrollContent>
        <ResultCard inspection={inspection} />
      </ScrollContent>
    </Screen>
  );
}
