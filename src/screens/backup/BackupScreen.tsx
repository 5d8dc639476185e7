import { useNavigationState } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BackupIntro } from '../../components/backup/BackupIntro';
import { Button } from '../../components/common/Button';
import { StackHeader } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TaskProgressCard } from '../../components/common/TaskProgressCard';
import { useAction } from '../../hooks/useAction';
import { useCreateBackup } from '../../hooks/useKeptBackups';
import { useLongTask } from '../../hooks/useLongTask';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';
import type { CreatedBackup } from '../../services/backup/createBackup';

import { BackupResult } from './BackupResult';

export function BackupScreen({ route }: RootScreenProps<'Backup'>): ReactElement {
  const { kind } = route.params;
  const [backup, setBackup] = useState<CreatedBackup | null>(null);
  const createBackup = useCreateBackup();
  const { progress, run, cancel } = useLongTask();
  // "Back up this phone first" must not delete the kept backup that is about to be restored.
  const canDeletePrevious = useNavigationState(({ routes }) =>
    routes.every(({ name }) => name !== 'Restore'),
  );

  const create = useAction(async () => {
    setBackup(await run((control) => createBackup({ kind, canDeletePrevious, control })));
  });

  if (backup) return <BackupResult backup={backup} />;
  return (
    <Screen
      header={<StackHeader title={t(`backup.kinds.${kind}`)} />}
      footer={!progress && <Button label={t('backup.create.action')} onPress={create.run} />}
    >
      {/* The key scrolls back to the top, where the progress is. */}
      <ScrollContent key={progress ? 'progress' : 'intro'}>
        {progress && <TaskProgressCard progress={progress} onCancel={cancel} />}
        <BackupIntro kind={kind} canDeletePrevious={canDeletePrevious} />
      </ScrollContent>
    </Screen>
  );
}
