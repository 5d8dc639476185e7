import type { ItemResult } from '../../domain/checklistItem';
import type { OverallResult } from '../../domain/inspection';
import type { InspectionType } from '../../domain/inspectionType';
import type { InspectionStatus } from '../../domain/status';
import type { Tone } from '../../theme/colors';
import { RESULT_TONES } from '../../theme/resultTones';
import type { IconName } from '../common/Icon';

interface Appearance {
  tone: Tone;
  icon: IconName;
}

export const TYPE_ICONS: Record<InspectionType, IconName> = {
  gas: 'fire',
  eicr: 'flash',
  alarm: 'smoke-detector',
  periodic: 'home-search',
  custom: 'playlist-edit',
};

export const STATUS_APPEARANCES: Record<InspectionStatus | 'none', Appearance> = {
  overdue: { tone: 'danger', icon: 'alert-circle' },
  failed: { tone: 'danger', icon: 'close-circle' },
  expiring: { tone: 'warning', icon: 'clock-outline' },
  draft: { tone: 'primary', icon: 'pencil' },
  valid: { tone: 'success', icon: 'check-circle' },
  no_expiry: { tone: 'neutral', icon: 'infinity' },
  superseded: { tone: 'neutral', icon: 'history' },
  archived: { tone: 'neutral', icon: 'archive-outline' },
  none: { tone: 'neutral', icon: 'help-circle-outline' },
};

export const RESULT_APPEARANCES: Record<ItemResult | OverallResult | 'unanswered', Appearance> = {
  pass: { tone: RESULT_TONES.pass, icon: 'check-circle' },
  fail: { tone: RESULT_TONES.fail, icon: 'close-circle' },
  advisory: { tone: RESULT_TONES.advisory, icon: 'alert-circle' },
  na: { tone: RESULT_TONES.na, icon: 'minus-circle' },
  unanswered: { tone: RESULT_TONES.unanswered, icon: 'circle-outline' },
};
