import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { InspectionRecord } from '../domain/records';
import { t } from '../i18n/translate';
import { useServices } from '../providers/servicesContext';
import { createReportFile } from '../services/report/createReportFile';

import { type Action, useAction } from './useAction';
import { useAnnouncement } from './useAnnouncement';
import { useOpenFile } from './useOpenFile';

interface ReportActions {
  viewReport: Action<[]>;
  shareReport: Action<[]>;
}

type ReportActionKind = 'view' | 'share';

/** While either action prints the report, a press on both is ignored. */
export function useReportActions(record: InspectionRecord): ReportActions {
  const services = useServices();
  const navigation = useNavigation();
  const openFile = useOpenFile();
  const [lastKind, setLastKind] = useState<ReportActionKind | null>(null);

  const print = useAction(async (kind: ReportActionKind) => {
    setLastKind(kind);
    const file = await createReportFile(services, record.inspection.id);
    // Printing takes seconds, in which the user may have left the screen.
    if (!navigation.isFocused()) return;
    await (kind === 'view' ? openFile(file) : services.device.shareSheet.shareFile(file));
  });
  useAnnouncement(print.isRunning ? t('report.printing') : undefined);

  function createAction(kind: ReportActionKind): Action<[]> {
    return { run: () => print.run(kind), isRunning: print.isRunning && lastKind === kind };
  }

  return { viewReport: createAction('view'), shareReport: createAction('share') };
}
