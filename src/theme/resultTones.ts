import type { ItemResult } from '../domain/checklistItem';
import type { OverallResult } from '../domain/inspection';

import type { Tone } from './colors';

/** The same on the screens and in reports. */
export const RESULT_TONES: Record<ItemResult | OverallResult | 'unanswered', Tone> = {
  pass: 'success',
  fail: 'danger',
  advisory: 'warning',
  na: 'neutral',
  unanswered: 'neutral',
};
