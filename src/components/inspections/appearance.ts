import type { ItemResult } from '../../domain/checklistItem';
import type { OverallResult } from '../../domain/inspection';
import type { InspectionType } from '../../domain/inspectionType';
import type { InspectionStatus } from '../../domain/status';
import type { Tone } from '../../theme/colors';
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
  pass: { tone: 'success', icon: 'check-circle' },
  fail: { tone: 'danger', icon: 'close-circle' },
  advisory: { tone: 'warning', icon: 'alert-circle' },
  na: { tone: 'neutral', icon: 'minus-circle' },
  unanswered: { tone: 'neutral', icon: 'circle-outline' },
};
