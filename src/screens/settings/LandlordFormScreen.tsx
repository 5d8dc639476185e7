import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FormTextField } from '../../components/common/FormTextField';
import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { FormContent } from '../../components/common/ScrollContent';
import { Text } from '../../components/common/Text';
import { type Landlord, landlordSchema } from '../../domain/landlord';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLandlord, useSaveLandlord } from '../../hooks/useLandlord';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';

function LandlordEditor({ landlord }: { landlord: Landlord }): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const saveLandlord = useSaveLandlord();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(landlordSchema),
    defaultValues: landlord,
    mode: 'onTouched',
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const save = useAction(
    handleSubmit(async (fields) => {
      await saveLandlord(fields);
      allowLeaving();
      navigation.goBack();
      dialogs.showSuccess(t('settings.landlord.saved'));
    }),
  );

  return (
    <Screen
      header={<StackHeader isForm title={t('settings.landlord.title')} />}
      footer={<Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />}
    >
      <FormContent>
        <Text color="textSecondary">{t('settings.landlord.intro')}</Text>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('settings.landlord.name')}
            autoCapitalize="words"
            autoComplete="name"
          />
          <FormTextField
            control={control}
            name="address"
            label={t('settings.landlord.address')}
            autoCapitalize="words"
            multiline
          />
          <FormTextField
            control={control}
            name="phone"
            label={t('settings.landlord.phone')}
            inputMode="tel"
            autoComplete="tel"
          />
          <FormTextField
            control={control}
            name="email"
            label={t('settings.landlord.email')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
          />
        </Card>
      </FormContent>
    </Screen>
  );
}

export function LandlordFormScreen(): ReactElement {
  const query = useLandlord();
  if (!query.data) return <FallbackScreen title={t('settings.landlord.title')} query={query} />;
  return <LandlordEditor landlord={query.data} />;
}
