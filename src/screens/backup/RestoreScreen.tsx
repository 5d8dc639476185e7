import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { StackHeader } from '../../components/common/Header';
import { ProgressPanel } from '../../components/common/ProgressPanel';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { type Action, useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackupFile } from '../../hooks/useBackupFile';
import { describeError } from '../../i18n/describeError';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';
import { useDevice } from '../../providers/servicesContext';
import { type BackupFile, pickBackupFile } from '../../services/backup/pickBackupFile';

import { RestoreReview } from './RestoreReview';

interface PickFrameProps extends PropsWithChildren {
  file: BackupFile | null;
  pick: Action<[]>;
}

/** The screen in every state that has no readable backup. */
function PickFrame({ file, pick, children }: PickFrameProps): ReactElement {
  return (
    <Screen
      header={<StackHeader title={t('backup.restore.title')} subtitle={file?.name} />}
      footer={
        <Button
          label={file ? t('backup.restore.pickAnother') : t('backup.restore.pick')}
          icon="folder-open-outline"
          isLoading={pick.isRunning}
          onPress={pick.run}
        />
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

function Refusal({ error }: { error: unknown }): ReactElement {
  const description = describeError(error);
  useAnnouncement(description.title);
  return <EmptyState icon="file-alert-outline" tone="danger" {...description} />;
}

function ChosenFile({ file, pick }: { file: BackupFile; pick: Action<[]> }): ReactElement {
  const state = useBackupFile(file);
  if (state.status === 'read') {
    return <RestoreReview backup={state.backup} fileName={file.name} pick={pick} />;
  }
  return (
    <PickFrame file={file} pick={pick}>
      {state.status === 'failed' ? (
        <Refusal error={state.error} />
      ) : (
        <Card>
          <ProgressPanel title={t('backup.stages.checking')} fraction={null} />
        </Card>
      )}
    </PickFrame>
  );
}

export function RestoreScreen({ route }: RootScreenProps<'Restore'>): ReactElement {
  const device = useDevice();
  const [file, setFile] = useState<BackupFile | null>(route.params?.file ?? null);
  const pick = useAction(async () => {
    const pickedFile = await pickBackupFile(device);
    if (pickedFile) setFile(pickedFile);
  });

  if (file) return <ChosenFile key={file.uri} file={file} pick={pick} />;
  return (
    <PickFrame file={null} pick={pick}>
      <EmptyState
        icon="backup-restore"
        title={t('backup.restore.pickTitle')}
        message={t('backup.restore.pickMessage')}
      />
    </PickFrame>
  );
}
