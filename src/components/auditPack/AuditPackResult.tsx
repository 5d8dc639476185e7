import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatFileSize } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { AuditPack } from '../../services/auditPack/createAuditPack';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { RowContent } from '../common/Row';

export function AuditPackResult({ pack }: { pack: AuditPack }): ReactElement {
  const title = t('auditPack.readyTitle');
  useAnnouncement(title);
  return (
    <>
      <EmptyState
        icon="folder-check-outline"
        tone="success"
        title={title}
        message={t('auditPack.readyMessage')}
      />
      <Card>
        <RowContent
          icon="folder-zip-outline"
          title={pack.file.name}
          subtitle={formatFileSize(pack.byteCount)}
        />
      </Card>
    </>
  );
}
