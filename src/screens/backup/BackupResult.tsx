import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BackupFileCard } from '../../components/backup/BackupFileCard';
import { MissingFilesBanner } from '../../components/backup/MissingFilesBanner';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { StackHeader } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SendFileButtons } from '../../components/common/SendFileButtons';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConfirmBackupSaved } from '../../hooks/useConfirmBackupSaved';
import { t } from '../../i18n/translate';
import { useDevice } from '../../providers/servicesContext';
import type { CreatedBackup } from '../../services/backup/createBackup';

/** The Backup screen once the file exists: getting it off the phone. */
export function BackupResult({ backup }: { backup: CreatedBackup }): ReactElement {
  const navigation = useNavigation();
  const { system } = useDevice();
  const confirmBackupSaved = useConfirmBackupSaved();
  const [isSaved, setIsSaved] = useState(false);
  const title = isSaved ? t('backup.create.savedTitle') : t('backup.create.readyTitle');
  useAnnouncement(title);

  async function askWhetherSaved(): Promise<void> {
    if (!(await confirmBackupSaved(backup))) return;
    system.playHaptic('success');
    setIsSaved(true);
  }

  return (
    <Screen
      header={<StackHeader title={t(`backup.kinds.${backup.kind}`)} />}
      footer={
        isSaved ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <SendFileButtons file={backup.file} onSent={askWhetherSaved} />
        )
      }
    >
      <ScrollContent>
        <EmptyState
          icon={isSaved ? 'shield-check-outline' : 'archive-check-outline'}
          tone={isSaved ? 'success' : 'primary'}
          title={title}
          message={isSaved ? t('backup.create.savedMessage') : t('backup.create.readyMessage')}
        />
        <MissingFilesBanner count={backup.missingFileCount} />
        <BackupFileCard backup={backup} fileName={backup.file.name} byteCount={backup.byteCount} />
      </ScrollContent>
    </Screen>
  );
}
