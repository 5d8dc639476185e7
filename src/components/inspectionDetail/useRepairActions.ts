import type { CalendarDate } from '../../domain/dates';
import type { InspectionEntry } from '../../domain/portfolio';
import { isValidRepairDate } from '../../domain/repair';
import { useUpdateTracking } from '../../hooks/useUpdateTracking';
import { formatDate } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { useToday } from '../../providers/todayContext';
import { usePickDate } from '../common/DateField';

interface RepairActions {
  recordRepair: () => Promise<void>;
  removeRepair: () => Promise<void>;
}

export function useRepairActions({ id, inspectionDate, property }: InspectionEntry): RepairActions {
  const dialogs = useDialogs();
  const today = useToday();
  const pickDate = usePickDate();
  const updateTracking = useUpdateTracking(id);

  async function askRepairDate(): Promise<CalendarDate | null> {
    const answer = await dialogs.choose<'today' | 'anotherDay'>({
      title: t('renewal.repair.question'),
      choices: [
        {
          value: 'today',
          icon: 'calendar-today',
          label: t('common.todayWithDate', { date: formatDate(today, property.region) }),
        },
        { value: 'anotherDay', icon: 'calendar-edit', label: t('renewal.repair.anotherDay') },
      ],
    });
    if (answer === null) return null;
    return answer === 'today' ? today : pickDate(t('renewal.repair.date'), today);
  }

  async function recordRepair(): Promise<void> {
    const remediatedDate = await askRepairDate();
    if (remediatedDate === null) return;
    if (!isValidRepairDate(remediatedDate, inspectionDate, today)) {
      const date = formatDate(inspectionDate, property.region);
      await dialogs.showMessage({
        title: t('renewal.repair.invalidTitle'),
        message: t('renewal.repair.invalidMessage', { date }),
      });
      return;
    }
    await updateTracking({ remediatedDate });
    dialogs.showSuccess(t('renewal.repair.done'));
  }

  async function removeRepair(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('renewal.repair.removeTitle'),
      message: t('renewal.repair.removeMessage'),
      confirmLabel: t('renewal.repair.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateTracking({ remediatedDate: null });
    dialogs.showSuccess(t('renewal.repair.removed'));
  }

  return { recordRepair, removeRepair };
}
