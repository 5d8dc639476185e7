import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/Card';
import { DateField } from '../../components/common/DateField';
import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { FormContent } from '../../components/common/ScrollContent';
import { SubjectFields } from '../../components/newInspection/SubjectFields';
import { TypeRows } from '../../components/newInspection/TypePickers';
import { newInspectionFormSchema, type NewInspectionFormValues } from '../../domain/newInspection';
import type { Portfolio } from '../../domain/portfolio';
import { createDefaultSubject } from '../../domain/subjectDefaults';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useSettings } from '../../hooks/useSettings';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/translate';
import type { InspectionPreset, RootScreenProps } from '../../navigation/routes';
import { startInspection } from '../../services/startInspection';

import { NoPropertiesScreen } from './NoPropertiesScreen';

interface NewInspectionFormProps {
  portfolio: Portfolio;
  preset?: InspectionPreset;
}

function NewInspectionForm({ portfolio, preset }: NewInspectionFormProps): ReactElement {
  const navigation = useNavigation();
  const settings = useSettings();
  const writeDraft = useWrite(startInspection);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control, handleSubmit, formState } = useForm<NewInspectionFormValues>({
    resolver: zodResolver(newInspectionFormSchema),
    defaultValues: {
      subject: createDefaultSubject(portfolio, preset),
      inspectionDate: portfolio.today,
    },
  });
  const { value: subject, onChange: changeSubject } = useController({
    control,
    name: 'subject',
  }).field;
  const { value: date, onChange: changeDate } = useController({
    control,
    name: 'inspectionDate',
  }).field;
  const allowLeaving = useDiscardGuard(Boolean(subject.customTypeName));
  const property = portfolio.propertiesById.get(subject.propertyId);
  const region = property?.region ?? settings.region;

  // The custom name field appears below the list of types, out of sight on most phones.
  useEffect(() => {
    if (subject.type === 'custom') scrollRef.current?.scrollToEnd();
  }, [subject.type]);

  function scrollToError(): void {
    if (property) {
      scrollRef.current?.scrollToEnd();
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  async function openNewDraft(values: NewInspectionFormValues): Promise<void> {
    const inspectionId = await writeDraft({
      ...values.subject,
      inspectionDate: values.inspectionDate,
    });
    allowLeaving();
    navigation.dispatch(StackActions.replace('InspectionEdit', { inspectionId }));
  }

  function openCertificateForm(): void {
    const choices = { ...subject, propertyId: property?.id, inspectionDate: date };
    allowLeaving();
    navigation.dispatch(StackActions.replace('FileCertificate', choices));
  }

  const start = useAction(() => handleSubmit(openNewDraft, scrollToError)());

  return (
    <Screen
      header={<StackHeader isForm title={t('newInspection.title')} subtitle={property?.name} />}
      footer={
        <Button label={t('newInspection.start')} isLoading={start.isRunning} onPress={start.run} />
      }
    >
      <FormContent ref={scrollRef}>
        <RowCard>
          <Row
            icon="file-certificate-outline"
            title={t('certificate.title')}
            subtitle={t('certificate.description')}
            onPress={openCertificateForm}
          />
        </RowCard>
        <SubjectFields
          portfolio={portfolio}
          region={region}
          isPropertyFixed={preset?.propertyId !== undefined}
          TypePicker={TypeRows}
          value={subject}
          onChange={changeSubject}
          errors={formState.errors.subject}
        />
        <DateField
          label={t('labels.field.inspectionDate')}
          region={region}
          value={date}
          onChange={changeDate}
        />
      </FormContent>
    </Screen>
  );
}

export function NewInspectionScreen({ route }: RootScreenProps<'NewInspection'>): ReactElement {
  const query = usePortfolio();
  const title = t('newInspection.title');
  if (!query.data) return <FallbackScreen title={title} query={query} />;
  if (query.data.properties.length === 0) return <NoPropertiesScreen title={title} />;
  return <NewInspectionForm portfolio={query.data} preset={route.params} />;
}
