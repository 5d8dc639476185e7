import type { ReactElement } from 'react';

import { formatList } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { AuditRecord } from '../../services/auditPack/auditContent';
import { Banner } from '../common/Banner';
import { Card, RowCard } from '../common/Card';
import { Row, RowContent } from '../common/Row';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

/** What the pack will hold, and which attachments it will lack. */
export function AuditPackContents({ records }: { records: readonly AuditRecord[] }): ReactElement {
  const attachmentCount = records.flatMap(({ attachments }) => attachments).length;
  const missingNames = records
    .flatMap(({ missingAttachments }) => missingAttachments)
    .map(({ displayName }) => displayName);

  return (
    <>
      <Card>
        <RowContent
          icon="folder-zip-outline"
          title={t('auditPack.introTitle')}
          subtitle={t('auditPack.introMessage')}
        />
      </Card>
      {missingNames.length > 0 && (
        <Banner
          tone="warning"
          icon="file-alert-outline"
          title={t('auditPack.missingFilesTitle', { count: missingNames.length })}
          message={t('auditPack.missingFilesMessage', {
            names: formatList([...new Set(missingNames)]),
          })}
        />
      )}
      <Section title={t('auditPack.contents')}>
        <RowCard>
          <Row
            icon="text-box-outline"
            title={t('auditPack.entries.summary')}
            subtitle={t('auditPack.summaryHint')}
          />
          <Row
            icon="file-pdf-box"
            title={t('auditPack.reportCount', { count: records.length })}
            subtitle={t('auditPack.reportsHint')}
          />
          {attachmentCount > 0 && (
            <Row
              icon="paperclip"
              title={t('common.counts.attachment', { count: attachmentCount })}
              subtitle={t('auditPack.attachmentsHint')}
            />
          )}
          <Row icon="table" title={t('auditPack.csvTitle')} subtitle={t('dataExport.csv.hint')} />
        </RowCard>
        <Text variant="secondary" color="textSecondary">
          {t('auditPack.privacy')}
        </Text>
      </Section>
    </>
  );
}
