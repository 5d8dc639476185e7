import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupFileCard } from '../../components/backup/BackupFileCard';
import { CountTable } from '../../components/backup/CountTable';
import { MissingFilesBanner } from '../../components/backup/MissingFilesBanner';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { StackHeader } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TaskProgressCard } from '../../components/common/TaskProgressCard';
import { type RecordCounts, summarizeManifest } from '../../domain/backup/backupSummary';
import { type Action, useAction } from '../../hooks/useAction';
import { useRecordCounts } from '../../hooks/useRecordCounts';
import { useRestoreBackup } from '../../hooks/useRestoreBackup';
import { useSettings } from '../../hooks/useSettings';
import { formatDate } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { type ConfirmOptions, useDialogs } from '../../providers/dialogsContext';
import type { Backup } from '../../services/backup/readBackup';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

interface RestoreReviewProps {
  backup: Backup;
  fileName: string;
  pick: Action<[]>;
}

function describeConfirmation(date: string, phoneCounts?: RecordCounts): ConfirmOptions {
  if (phoneCounts?.properties === 0) {
    return {
      title: t('backup.restore.confirmEmpty.title'),
      message: t('backup.restore.confirmEmpty.message', { date }),
      confirmLabel: t('backup.restore.confirmEmpty.action'),
    };
  }
  const records = phoneCounts
    ? [
        t('common.counts.property', { count: phoneCounts.properties }),
        t('common.counts.inspection', { count: phoneCounts.inspections }),
      ].join(', ')
    : t('backup.restore.confirm.records');
  return {
    title: t('backup.restore.confirm.title'),
    message: t('backup.restore.confirm.message', { records, date }),
    confirmLabel: t('backup.restore.confirm.action'),
    isDestructive: true,
  };
}

/** The Restore screen with a readable backup: its summary, the confirmation and the progress. */
export function RestoreReview({ backup, fileName, pick }: RestoreReviewProps): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { region } = useSettings();
  const phoneCounts = useRecordCounts().data;
  const { progress, cancel, restore } = useRestoreBackup();
  const summary = summarizeManifest(backup.manifest);
  const isPhoneEmpty = phoneCounts?.properties === 0;

  const confirmAndRestore = useAction(async () => {
    const date = formatDate(summary.createdAt, region, 'withTime');
    if (await dialogs.confirm(describeConfirmation(date, phoneCounts))) await restore(backup);
  });

  const footer = (
    <>
      <Button
        label={t('backup.restore.action')}
        icon="backup-restore"
        isDisabled={pick.isRunning}
        onPress={confirmAndRestore.run}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      />
      {!isPhoneEmpty && (
        <Button
          label={t('backup.restore.backUpFirst')}
          variant="tonal"
          onPress={() => navigation.navigate('Backup', { kind: 'full' })}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        />
      )}
    </>
  );

  return (
    <Screen header={<StackHeader title={t('backup.restore.title')} />} footer={!progress && footer}>
      {/* The key scrolls back to the top, where the progress is. */}
      <ScrollContent key={progress ? 'progress' : 'review'}>
        {progress && <TaskProgressCard progress={progress} onCancel={cancel} />}
        <BackupFileCard backup={summary} fileName={fileName} />
        {!progress && !isPhoneEmpty && (
          <Banner
            tone="warning"
            icon="alert-outline"
            title={t('backup.restore.replacesTitle')}
            message={t('backup.restore.replacesMessage')}
          />
        )}
        <CountTable kind={summary.kind} backupCounts={summary.counts} phoneCounts={phoneCounts} />
        <MissingFilesBanner count={summary.missingFileCount} />
        {summary.kind === 'light' && (
          <Banner
            tone="primary"
            icon="image-off-outline"
            title={t('backup.restore.lightTitle')}
            message={t('backup.restore.lightMessage')}
          />
        )}
        {!progress && (
          <Button
            label={t('backup.restore.pickAnother')}
            variant="link"
            isLoading={pick.isRunning}
            onPress={pick.run}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
