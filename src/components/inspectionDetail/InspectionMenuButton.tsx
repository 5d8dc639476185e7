import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { listMenuActions, type MenuAction } from '../../domain/inspectionActions';
import type { InspectionEntry, Portfolio } from '../../domain/portfolio';
import { useAction } from '../../hooks/useAction';
import { useArchiveActions } from '../../hooks/useArchiveActions';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { useRenewalLinks } from '../../hooks/useRenewalLinks';
import { useReopenInspection } from '../../hooks/useReopenInspection';
import { formatDate } from '../../i18n/format';
import { getInspectionName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { type Choice, useDialogs } from '../../providers/dialogsContext';
import { HeaderButton } from '../common/Header';
import { useOfferRenewalLink } from '../renewal/useOfferRenewalLink';

import { useRepairActions } from './useRepairActions';

const MENU_ROWS: Record<MenuAction, Omit<Choice<MenuAction>, 'value'>> = {
  reopen: {
    icon: 'lock-open-variant-outline',
    label: t('editor.reopen'),
    description: t('inspectionDetail.reopenDescription'),
  },
  recordRepair: {
    icon: 'wrench-outline',
    label: t('renewal.repair.action'),
    description: t('renewal.repair.description'),
  },
  removeRepair: {
    icon: 'undo',
    label: t('renewal.repair.remove'),
    description: t('renewal.repair.removeDescription'),
  },
  link: {
    icon: 'link-variant',
    label: t('renewal.link.action'),
    description: t('renewal.link.description'),
  },
  unlink: {
    icon: 'link-variant-off',
    label: t('renewal.unlink.action'),
    description: t('renewal.unlink.description'),
  },
  archive: {
    icon: 'archive-outline',
    label: t('labels.status.archived'),
    description: t('renewal.archive.description'),
  },
  unarchive: {
    icon: 'archive-arrow-up-outline',
    label: t('renewal.unarchive.action'),
    description: t('renewal.unarchive.description'),
  },
  delete: { icon: 'trash-can-outline', label: t('common.delete'), isDestructive: true },
};

interface InspectionMenuButtonProps {
  inspection: InspectionEntry;
  portfolio: Portfolio;
}

/** Opens the sheet of rare and destructive actions. */
export function InspectionMenuButton({
  inspection,
  portfolio,
}: InspectionMenuButtonProps): ReactElement {
  const { id } = inspection;
  const name = getInspectionName(inspection, inspection.property.region);
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const reopenInspection = useReopenInspection();
  const offerRenewalLink = useOfferRenewalLink();
  const renewalLinks = useRenewalLinks();
  const repairActions = useRepairActions(inspection);
  const archiveActions = useArchiveActions(id);
  const deleteRecord = useDeleteRecord();

  async function reopen(): Promise<void> {
    await reopenInspection(id);
    navigation.navigate('InspectionEdit', { inspectionId: id });
  }

  async function unlink(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('renewal.unlink.title'),
      message: t('renewal.unlink.message'),
      confirmLabel: t('renewal.unlink.confirm'),
    });
    if (!isConfirmed) return;
    await renewalLinks.unlink(id);
    dialogs.showSuccess(t('renewal.unlink.done'));
  }

  const handlers: Record<MenuAction, () => Promise<void>> = {
    ...repairActions,
    ...archiveActions,
    reopen,
    unlink,
    link: () => offerRenewalLink(id),
    delete: () =>
      deleteRecord({
        kind: 'inspection',
        id,
        name: t('inspectionDetail.nameWithDate', {
          name,
          date: formatDate(inspection.inspectionDate, inspection.property.region),
        }),
      }),
  };

  const showMenu = useAction(async () => {
    const choices = listMenuActions(inspection, portfolio).map((value) => ({
      value,
      ...MENU_ROWS[value],
    }));
    const action = await dialogs.choose({ title: name, choices });
    if (action !== null) await handlers[action]();
  });

  return (
    <HeaderButton icon="dots-vertical" label={t('common.moreActions')} onPress={showMenu.run} />
  );
}
