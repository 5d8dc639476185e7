import type { ReactElement } from 'react';

import { OVERALL_RESULTS, type OverallResult } from '../../domain/inspection';
import { t } from '../../i18n/translate';
import { Field } from '../common/Field';
import { ResultButtons } from '../common/ResultButtons';
import { RESULT_APPEARANCES } from '../inspections/appearance';

const OPTIONS = OVERALL_RESULTS.map((value) => ({
  value,
  label: t(`labels.overallResult.${value}`),
  tone: RESULT_APPEARANCES[value].tone,
}));

interface OverallResultFieldProps {
  value: OverallResult | null;
  onChange: (value: OverallResult) => void;
  error?: string;
}

export function OverallResultField({ error, ...props }: OverallResultFieldProps): ReactElement {
  const label = t('labels.field.overallResult');
  return (
    <Field label={label} error={error}>
      <ResultButtons {...props} label={label} options={OPTIONS} />
    </Field>
  );
}
