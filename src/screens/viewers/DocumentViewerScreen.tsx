import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { HeaderButton, StackHeader } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';
import { useDevice } from '../../providers/servicesContext';

/** Opened by `useOpenFile`, on a device that can show a document inside the app. */
export function DocumentViewerScreen({ route }: RootScreenProps<'DocumentViewer'>): ReactElement {
  const { file } = route.params;
  const { fileViewer, shareSheet } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  const share = useAction(() => shareSheet.shareFile(file));
  const shareAction = {
    icon: 'share-variant',
    label: t('common.share'),
    onPress: share.run,
  } as const;

  if (hasFailed || fileViewer.kind !== 'inline') {
    return (
      <Screen header={<StackHeader title={file.name} />}>
        <ScrollContent>
          <EmptyState
            icon="file-alert-outline"
            tone="warning"
            title={t('attachments.viewer.failedTitle')}
            message={t('attachments.viewer.failedMessage')}
            action={shareAction}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen header={<StackHeader title={file.name} actions={<HeaderButton {...shareAction} />} />}>
      <fileViewer.DocumentView file={file} onError={() => setHasFailed(true)} />
    </Screen>
  );
}
