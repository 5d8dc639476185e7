import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { RegionStep } from '../../components/onboarding/RegionStep';
import { RemindersStep } from '../../components/onboarding/RemindersStep';
import { useAction } from '../../hooks/useAction';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useSettings } from '../../hooks/useSettings';
import { useWrite } from '../../hooks/useWrite';
import { completeOnboarding } from '../../services/completeOnboarding';

export function OnboardingScreen(): ReactElement {
  const navigation = useNavigation();
  const [region, setRegion] = useState(useSettings().region);
  const [step, setStep] = useState<'region' | 'reminders'>('region');
  const writeAnswers = useWrite(completeOnboarding);
  const finish = useAction((shouldRequestPermission: boolean) =>
    writeAnswers({ region, shouldRequestPermission }),
  );
  useBackHandler(step === 'reminders' ? () => setStep('region') : null);

  if (step === 'reminders')
    return <RemindersStep isSaving={finish.isRunning} onAnswer={finish.run} />;
  return (
    <RegionStep
      region={region}
      onChangeRegion={setRegion}
      onContinue={() => setStep('reminders')}
      onRestore={() => navigation.navigate('Restore')}
    />
  );
}
