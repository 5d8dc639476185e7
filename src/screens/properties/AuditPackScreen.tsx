import { type ReactElement, useState } from 'react';

import { AuditPackContents } from '../../components/auditPack/AuditPackContents';
import { AuditPackResult } from '../../components/auditPack/AuditPackResult';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SendFileButtons } from '../../components/common/SendFileButtons';
import { TaskProgressCard } from '../../components/common/TaskProgressCard';
import { useAction } from '../../hooks/useAction';
import { useAuditContent } from '../../hooks/useAuditContent';
import { useLongTask } from '../../hooks/useLongTask';
import { useStartRecord } from '../../hooks/useStartRecord';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/servicesContext';
import type { AuditContent } from '../../services/auditPack/auditContent';
import { type AuditPack, createAuditPack } from '../../services/auditPack/createAuditPack';

export function AuditPackScreen({ route }: RootScreenProps<'AuditPack'>): ReactElement {
  const { propertyId } = route.params;
  const services = useServices();
  const query = useAuditContent(propertyId);
  const startRecord = useAction(useStartRecord());
  const { progress, run, cancel } = useLongTask();
  const [pack, setPack] = useState<AuditPack | null>(null);
  const create = useAction(async (content: AuditContent) => {
    setPack(await run((control) => createAuditPack(services, content, control)));
  });

  const content = query.data;
  if (!content) return <FallbackScreen title={t('auditPack.title')} query={query} />;
  const header = <StackHeader title={t('auditPack.title')} subtitle={content.property.name} />;

  if (content.records.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon="folder-zip-outline"
            title={t('auditPack.emptyTitle')}
            message={t('auditPack.emptyMessage')}
            action={{
              label: t('auditPack.emptyAction'),
              icon: 'plus',
              onPress: () => startRecord.run({ propertyId }),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  if (pack) {
    return (
      <Screen header={header} footer={<SendFileButtons file={pack.file} />}>
        <ScrollContent>
          <AuditPackResult pack={pack} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        !progress && <Button label={t('auditPack.create')} onPress={() => create.run(content)} />
      }
    >
      <ScrollContent>
        {progress && <TaskProgressCard progress={progress} onCancel={cancel} />}
        <AuditPackContents records={content.records} />
      </ScrollContent>
    </Screen>
  );
}
