import type { ReactElement } from 'react';

import { REMINDER_OFFSETS_DAYS } from '../../domain/reminders';
import { t } from '../../i18n/translate';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { HibernationNotice } from '../settings/HibernationNotice';

import { OnboardingStep } from './OnboardingStep';

interface RemindersStepProps {
  isSaving: boolean;
  onAnswer: (shouldRequestPermission: boolean) => void;
}

export function RemindersStep({ isSaving, onAnswer }: RemindersStepProps): ReactElement {
  const example = { type: t('labels.type.gas'), target: t('onboarding.exampleTarget') };
  return (
    <OnboardingStep
      picture={<IconDisc icon="bell-ring" size={84} />}
      title={t('onboarding.remindersTitle')}
      message={t('onboarding.remindersMessage')}
      footer={
        <>
          <Button
            label={t('onboarding.turnOnReminders')}
            isLoading={isSaving}
            onPress={() => onAnswer(true)}
          />
          <Button variant="link" label={t('onboarding.notNow')} onPress={() => onAnswer(false)} />
        </>
      }
    >
      <RowCard>
        {REMINDER_OFFSETS_DAYS.map((count) => (
          <Row
            key={count}
            icon="bell-outline"
            title={t('onboarding.daysBefore', { count })}
            subtitle={t('reminders.body', { ...example, count })}
          />
        ))}
      </RowCard>
      <Text variant="secondary" color="textSecondary">
        {t('onboarding.remindersPrivacy')}
      </Text>
      <HibernationNotice />
    </OnboardingStep>
  );
}
