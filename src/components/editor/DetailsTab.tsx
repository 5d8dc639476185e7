import { memo, type ReactElement, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { findDetailCompletionErrors } from '../../domain/completion';
import { type DetailField, findDetailErrors } from '../../domain/draftContent';
import type { ExpiryBasis } from '../../domain/expirySuggestions';
import { useDraftState } from '../../hooks/useDraftStore';
import { t } from '../../i18n/translate';
import type { DraftStore } from '../../services/draftStore';
import { Card } from '../common/Card';
import { FormContent } from '../common/ScrollContent';
import { TextField } from '../common/TextField';

import { DateFields } from './DateFields';
import { InspectorFields } from './InspectorFields';
import { OverallResultField } from './OverallResultField';
import { ScrollAnchor } from './ScrollAnchor';

interface DetailsTabProps extends ExpiryBasis {
  store: DraftStore;
  /** The field at which "Mark complete" stopped. Each new `attemptNumber` scrolls to it again. */
  errorField: DetailField | null;
  attemptNumber: number;
}

// Memoized, because the editor renders again after each save of the checklist.
export const DetailsTab = memo(function DetailsTab({
  store,
  errorField,
  attemptNumber,
  ...basis
}: DetailsTabProps): ReactElement {
  const details = useDraftState(store, (state) => state.details);
  const limits = useDraftState(store, (state) => state.limits);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const errors =
    errorField === null
      ? findDetailErrors(details, limits)
      : findDetailCompletionErrors(details, basis.type, limits);
  const save = (): void => void store.save();

  function renderAnchor(fields: DetailField[]): ReactElement | null {
    if (errorField === null || !fields.includes(errorField)) return null;
    return <ScrollAnchor key={attemptNumber} scrollRef={scrollRef} />;
  }

  return (
    <FormContent ref={scrollRef}>
      {renderAnchor(['inspectorName', 'inspectorCompany', 'inspectorRegNo'])}
      <Card>
        <InspectorFields
          type={basis.type}
          region={basis.region}
          inspectionId={store.inspectionId}
          value={details}
          errors={errors}
          onChange={(inspector) => store.typeDetails(inspector)}
          onBlur={save}
        />
      </Card>
      {renderAnchor(['certificateRef', 'inspectionDate', 'expiryDate'])}
      <Card>
        <TextField
          label={t('labels.field.certificateRef')}
          autoCapitalize="characters"
          autoCorrect={false}
          value={details.certificateRef ?? ''}
          error={errors.certificateRef}
          onChangeText={(certificateRef) => store.typeDetails({ certificateRef })}
          onBlur={save}
        />
        <DateFields
          basis={basis}
          value={details}
          errors={errors}
          onChange={(dates) => store.changeDetails(dates)}
        />
      </Card>
      {renderAnchor(['overallResult', 'notes'])}
      <Card>
        <OverallResultField
          value={details.overallResult}
          error={errors.overallResult}
          onChange={(overallResult) => store.changeDetails({ overallResult })}
        />
        <TextField
          label={t('labels.field.notes')}
          multiline
          value={details.notes ?? ''}
          error={errors.notes}
          onChangeText={(notes) => store.typeDetails({ notes })}
          onBlur={save}
        />
      </Card>
    </FormContent>
  );
});
