import type { ReactElement } from 'react';

import { RowCard } from '../../components/common/Card';
import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { TemplateRow } from '../../components/templates/TemplateRow';
import { STANDARD_TYPES } from '../../domain/inspectionType';
import { REGIONS } from '../../domain/region';
import { resolveTemplate } from '../../domain/template';
import { useSettings } from '../../hooks/useSettings';
import { useStoredTemplates } from '../../hooks/useTemplates';
import { t } from '../../i18n/translate';

export function TemplatesScreen(): ReactElement {
  const { region: ownRegion } = useSettings();
  const query = useStoredTemplates();
  const storedTemplates = query.data;
  if (!storedTemplates) return <FallbackScreen title={t('templates.title')} query={query} />;

  const regions = [ownRegion, ...REGIONS.filter((region) => region !== ownRegion)];
  return (
    <Screen header={<StackHeader title={t('templates.title')} />}>
      <ScrollContent>
        <Text variant="secondary" color="textSecondary">
          {t('templates.introduction')}
        </Text>
        {regions.map((region) => (
          <Section key={region} title={t(`labels.region.${region}`)}>
            <RowCard>
              {STANDARD_TYPES.map((type) => (
                <TemplateRow key={type} template={resolveTemplate(storedTemplates, region, type)} />
              ))}
            </RowCard>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
