import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { type LayoutChangeEvent, View } from 'react-native';

import type { CertificateFormValues } from '../../domain/certificate';
import type { ExpiryBasis } from '../../domain/expirySuggestions';
import { t } from '../../i18n/translate';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { DateFields } from '../editor/DateFields';
import { InspectorFields } from '../editor/InspectorFields';
import { OverallResultField } from '../editor/OverallResultField';

import { PendingAttachmentsCard } from './PendingAttachmentsCard';

interface CertificateFieldsProps {
  form: UseFormReturn<CertificateFormValues>;
  basis: ExpiryBasis;
  /** Reports the position of the card with the dates and the result. */
  onDatesLayout: (event: LayoutChangeEvent) => void;
}

/** Everything that is read off the certificate. */
export function CertificateFields({
  form,
  basis,
  onDatesLayout,
}: CertificateFieldsProps): ReactElement {
  const { control, trigger } = form;
  return (
    <>
      <View onLayout={onDatesLayout}>
        <Card>
          <Controller
            control={control}
            name="dates"
            render={({ field, formState: { errors } }) => (
              <DateFields
                basis={basis}
                value={field.value}
                errors={{
                  inspectionDate: errors.dates?.inspectionDate?.message,
                  expiryDate: errors.dates?.expiryDate?.message,
                }}
                onChange={(dates) => {
                  field.onChange(dates);
                  // An expiry that has not been entered yet is not an error before Save.
                  if (dates.expiryDate !== null || errors.dates) void trigger('dates');
                }}
              />
            )}
          />
          <Controller
            control={control}
            name="overallResult"
            render={({ field, fieldState }) => (
              <OverallResultField
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <FormTextField
            control={control}
            name="certificateRef"
            label={t('labels.field.certificateRef')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
      </View>
      <Controller
        control={control}
        name="attachments"
        render={({ field }) => (
          <PendingAttachmentsCard value={field.value} onChange={field.onChange} />
        )}
      />
      <Card>
        <Controller
          control={control}
          name="inspector"
          render={({ field, formState: { errors } }) => (
            <InspectorFields
              type={basis.type}
              region={basis.region}
              value={field.value}
              onChange={field.onChange}
              errors={{
                inspectorName: errors.inspector?.inspectorName?.message,
                inspectorCompany: errors.inspector?.inspectorCompany?.message,
                inspectorRegNo: errors.inspector?.inspectorRegNo?.message,
              }}
            />
          )}
        />
      </Card>
    </>
  );
}
