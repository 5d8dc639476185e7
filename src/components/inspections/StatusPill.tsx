import type { ReactElement } from 'react';

import type { InspectionStatus } from '../../domain/status';
import { t } from '../../i18n/translate';
import { Pill } from '../common/Pill';

import { STATUS_APPEARANCES } from './appearance';

interface StatusPillProps {
  /** Null shows "No inspections". */
  status: InspectionStatus | null;
  /** Replaces the status word, as in "3 days overdue". */
  label?: string;
}

export function StatusPill({ status, label }: StatusPillProps): ReactElement {
  const key = status ?? 'none';
  return <Pill {...STATUS_APPEARANCES[key]} label={label ?? t(`labels.status.${key}`)} />;
}
