import type { InspectionEntry, Portfolio } from '../../domain/portfolio';
import { findPendingDraft, listHistory } from '../../domain/renewalChain';
import { useAction } from '../../hooks/useAction';
import { useRenewInspection } from '../../hooks/useRenewInspection';
import { t } from '../../i18n/translate';
import type { IconName } from '../common/Icon';

interface RenewAction {
  label: string;
  icon: IconName;
  isLoading: boolean;
  onPress: () => void;
}

/** Returns the props of a Renew button or tile. */
export function useRenewAction(inspection: InspectionEntry, portfolio: Portfolio): RenewAction {
  const renew = useAction(useRenewInspection());
  const isBegun = findPendingDraft(listHistory(portfolio, inspection)) !== null;
  return {
    label: isBegun ? t('renewal.continueRenewal') : t('renewal.renew'),
    icon: 'autorenew',
    isLoading: renew.isRunning,
    onPress: () => renew.run(inspection),
  };
}
