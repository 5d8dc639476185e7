import type { ReactElement } from 'react';

import type { Property } from '../../domain/property';
import { formatAddress } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

/** The address and notes. Renders nothing when the property has neither. */
export function AboutPropertySection({ property }: { property: Property }): ReactElement | null {
  const address = formatAddress(property);
  if (address === '' && property.notes === null) return null;
  return (
    <Section title={t('properties.detail.about')}>
      <RowCard>
        {address !== '' && (
          <Row icon="map-marker" title={t('properties.detail.address')} subtitle={address} />
        )}
        {property.notes !== null && (
          <Row icon="note-text" title={t('labels.field.notes')} subtitle={property.notes} />
        )}
      </RowCard>
    </Section>
  );
}
