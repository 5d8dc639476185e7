import { type ReactElement, useState } from 'react';

import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { NewTenantForm } from '../../components/units/NewTenantForm';
import { NewTenantSteps } from '../../components/units/NewTenantSteps';
import { findUnitEntry } from '../../domain/unitEntry';
import { usePortfolio } from '../../hooks/usePortfolio';
import { getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';

export function NewTenantScreen({ route }: RootScreenProps<'NewTenant'>): ReactElement {
  const query = usePortfolio();
  const [isSaved, setIsSaved] = useState(false);
  const unit = query.data && findUnitEntry(query.data, route.params.unitId);
  const title = t('units.newTenant.title');
  if (!unit) return <FallbackScreen title={title} query={query} />;

  const subtitle = getTargetName({ property: unit.property, unit });
  const header = <StackHeader isForm title={title} subtitle={subtitle} />;
  return isSaved ? (
    <NewTenantSteps unit={unit} header={header} />
  ) : (
    <NewTenantForm unit={unit} header={header} onSaved={() => setIsSaved(true)} />
  );
}
