import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { type FieldErrors, useController, useForm } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { CertificateFields } from '../../components/certificate/CertificateFields';
import { PredecessorCard } from '../../components/certificate/PredecessorCard';
import { type NextStep, SaveButtons } from '../../components/certificate/SaveButtons';
import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { FormContent } from '../../components/common/ScrollContent';
import { SubjectFields } from '../../components/newInspection/SubjectFields';
import { TypeChips } from '../../components/newInspection/TypePickers';
import { useOfferRenewalLink } from '../../components/renewal/useOfferRenewalLink';
import {
  type CertificateFormValues,
  createCertificateFormSchema,
  createCertificateFormValues,
} from '../../domain/certificate';
import { createRenewalFields } from '../../domain/newInspection';
import type { InspectionEntry, Portfolio } from '../../domain/portfolio';
import { createDefaultSubject } from '../../domain/subjectDefaults';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useSettings } from '../../hooks/useSettings';
import { useWrite } from '../../hooks/useWrite';
import { getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import type { RootParams, RootScreenProps } from '../../navigation/routes';
import { useDialogs } from '../../providers/dialogsContext';
import { fileCertificate } from '../../services/fileCertificate';
import { spacing } from '../../theme/metrics';

import { NoPropertiesScreen } from './NoPropertiesScreen';

interface CertificateFormProps {
  portfolio: Portfolio;
  preset: RootParams['FileCertificate'];
  /** The record that is being renewed, whose subject the certificate keeps. */
  predecessor: InspectionEntry | null;
}

function CertificateForm({ portfolio, preset, predecessor }: CertificateFormProps): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const settings = useSettings();
  const writeCertificate = useWrite(fileCertificate);
  const offerRenewalLink = useOfferRenewalLink();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [datesOffset, setDatesOffset] = useState(0);
  const [isPropertyFixed, setIsPropertyFixed] = useState(preset?.propertyId !== undefined);

  const { today } = portfolio;
  const form = useForm({
    resolver: zodResolver(createCertificateFormSchema(predecessor)),
    defaultValues: createCertificateFormValues(
      predecessor
        ? createRenewalFields(predecessor, today)
        : {
            ...createDefaultSubject(portfolio, preset),
            inspectionDate: preset?.inspectionDate ?? today,
          },
    ),
  });
  const { isDirty, errors } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);
  // The type decides whether the expiry date is required.
  const { value: subject, onChange: changeSubject } = useController({
    control: form.control,
    name: 'subject',
    rules: { deps: 'dates' },
  }).field;
  const property = portfolio.propertiesById.get(subject.propertyId);
  const region = property?.region ?? settings.region;

  function scrollToFirstError(fieldErrors: FieldErrors<CertificateFormValues>): void {
    if (fieldErrors.subject) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (fieldErrors.dates ?? fieldErrors.overallResult ?? fieldErrors.certificateRef) {
      scrollRef.current?.scrollTo({ y: datesOffset - spacing.md });
    } else {
      scrollRef.current?.scrollToEnd();
    }
  }

  async function saveCertificate(values: CertificateFormValues, nextStep: NextStep): Promise<void> {
    const inspectionId = await writeCertificate({ values, predecessorId: predecessor?.id });
    if (nextStep === 'addAnother') {
      form.reset(createCertificateFormValues({ ...values.subject, inspectionDate: today }));
      setIsPropertyFixed(false);
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      allowLeaving();
      navigation.dispatch(StackActions.replace('InspectionDetail', { inspectionId }));
    }
    dialogs.showSuccess(t('certificate.saved'));
    await offerRenewalLink(inspectionId);
  }

  const save = useAction((nextStep: NextStep) =>
    form.handleSubmit((values) => saveCertificate(values, nextStep), scrollToFirstError)(),
  );

  return (
    <Screen
      header={
        <StackHeader
          isForm
          title={predecessor ? t('certificate.renewalTitle') : t('certificate.title')}
          subtitle={predecessor ? getTargetName(predecessor) : property?.name}
        />
      }
      footer={
        <SaveButtons canAddAnother={!predecessor} isSaving={save.isRunning} onSave={save.run} />
      }
    >
      <FormContent ref={scrollRef}>
        {predecessor ? (
          <PredecessorCard
            predecessor={predecessor}
            hasUnsavedChanges={isDirty}
            onLeave={allowLeaving}
          />
        ) : (
          <SubjectFields
            portfolio={portfolio}
            region={region}
            isPropertyFixed={isPropertyFixed}
            TypePicker={TypeChips}
            value={subject}
            onChange={changeSubject}
            errors={errors.subject}
          />
        )}
        <CertificateFields
          form={form}
          basis={{ ...subject, region, previousExpiryDate: predecessor?.expiryDate ?? null }}
          onDatesLayout={(event) => setDatesOffset(event.nativeEvent.layout.y)}
        />
      </FormContent>
    </Screen>
  );
}

export function FileCertificateScreen({ route }: RootScreenProps<'FileCertificate'>): ReactElement {
  const query = usePortfolio();
  const portfolio = query.data;
  const title = t('certificate.title');
  const predecessorId = route.params?.renewedInspectionId;
  const predecessor =
    predecessorId === undefined ? null : portfolio?.inspectionsById.get(predecessorId);

  if (!portfolio || predecessor === undefined) {
    return <FallbackScreen title={title} query={query} />;
  }
  if (portfolio.properties.length === 0) return <NoPropertiesScreen title={title} />;
  return <CertificateForm portfolio={portfolio} preset={route.params} predecessor={predecessor} />;
}
