import type { Tone } from './colors';
import type { ItemResult } from '../domain/checklistItem';
import type { OverallResult } from '../domain/inspection';

/** The same on the screens and in reports. */
export const RESULT_TONES: Record<ItemResult | OverallResult | 'unanswered', Tone> = {
  pass: 'success',
  fail: 'danger',
  advisory: 'warning',
  na: 'neutral',
  unanswered: 'neutral',
};
