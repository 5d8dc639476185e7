import type { ReactElement } from 'react';

import { HeaderButton, StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { InspectionDetailList } from '../../components/inspectionDetail/InspectionDetailList';
import { InspectionMenuButton } from '../../components/inspectionDetail/InspectionMenuButton';
import { PrimaryActionButton } from '../../components/inspectionDetail/PrimaryActionButton';
import { useInspectionRecord } from '../../hooks/useInspectionRecord';
import { usePortfolio } from '../../hooks/usePortfolio';
import { getInspectionName, getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';

export function InspectionDetailScreen({
  route,
  navigation,
}: RootScreenProps<'InspectionDetail'>): ReactElement {
  const { inspectionId } = route.params;
  const portfolioQuery = usePortfolio();
  const recordQuery = useInspectionRecord(inspectionId);
  const portfolio = portfolioQuery.data;
  const record = recordQuery.data;
  const inspection = portfolio?.inspectionsById.get(inspectionId);

  if (!portfolio || !inspection || !record) {
    const query = inspection ? recordQuery : portfolioQuery;
    return <FallbackScreen title={t('inspectionDetail.title')} query={query} />;
  }

  const detail = { inspection, record, portfolio };
  return (
    <Screen
      header={
        <StackHeader
          title={getInspectionName(inspection, inspection.property.region)}
          subtitle={getTargetName(inspection)}
          actions={
            <>
              <HeaderButton
                icon="pencil-outline"
                label={t('common.edit')}
                onPress={() => navigation.navigate('InspectionEdit', { inspectionId })}
              />
              <InspectionMenuButton inspection={inspection} portfolio={portfolio} />
            </>
          }
        />
      }
      footer={<PrimaryActionButton {...detail} />}
    >
      <InspectionDetailList {...detail} />
    </Screen>
  );
}
