import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { DueCopy } from '../../domain/tenantCopies';
import { describeCopyDeadline, summarizeUnits } from '../../i18n/describeTenantCopies';
import { joinParts } from '../../i18n/format';
import { getInspectionName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { useToday } from '../../providers/todayContext';
import { Row } from '../common/Row';

import { getDeadlineTone, PENDING_COPY_ICON } from './appearance';

/** Opens the inspection's Tenant copies screen. */
export function DueCopyRow({ dueCopy }: { dueCopy: DueCopy }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { inspection, units } = dueCopy;
  const name = getInspectionName(inspection, inspection.property.region);
  return (
    <Row
      icon={PENDING_COPY_ICON}
      tone={getDeadlineTone(dueCopy, today)}
      title={t('deliveries.dueRowTitle', { name })}
      subtitle={[
        joinParts([inspection.property.name, summarizeUnits(units)]),
        describeCopyDeadline(dueCopy, inspection, today),
      ]}
      onPress={() => navigation.navigate('Deliveries', { inspectionId: inspection.id })}
    />
  );
}
