import type { ReactElement } from 'react';

import { type Region, REGIONS } from '../../domain/region';
import { t } from '../../i18n/translate';
import { AppIcon } from '../common/AppIcon';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { RadioRow } from '../common/Row';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

import { OnboardingStep } from './OnboardingStep';

interface RegionStepProps {
  region: Region;
  onChangeRegion: (region: Region) => void;
  onContinue: () => void;
  onRestore: () => void;
}

export function RegionStep({
  region,
  onChangeRegion,
  onContinue,
  onRestore,
}: RegionStepProps): ReactElement {
  return (
    <OnboardingStep
      picture={<AppIcon />}
      title={t('common.appName')}
      message={t('onboarding.tagline')}
      footer={
        <>
          <Button label={t('onboarding.continue')} onPress={onContinue} />
          <Button variant="link" label={t('onboarding.restore')} onPress={onRestore} />
        </>
      }
    >
      <Section title={t('onboarding.regionTitle')}>
        <RowCard>
          {REGIONS.map((option) => (
            <RadioRow
              key={option}
              icon="map-marker"
              title={t(`labels.region.${option}`)}
              subtitle={t(`onboarding.regionSummary.${option}`)}
              isSelected={option === region}
              onPress={() => onChangeRegion(option)}
            />
          ))}
        </RowCard>
        <Text variant="secondary" color="textSecondary">
          {t('onboarding.regionHint')}
        </Text>
      </Section>
    </OnboardingStep>
  );
}
