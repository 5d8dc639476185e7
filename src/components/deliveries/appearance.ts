import type { CalendarDate } from '../../domain/dates';
import type { Delivery } from '../../domain/delivery';
import type { CopyDeadline } from '../../domain/tenantCopies';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../common/Icon';

export const PENDING_COPY_ICON: IconName = 'email-fast-outline';

export const METHOD_ICONS: Record<Delivery['method'], IconName> = {
  email: 'email-check-outline',
  hand: 'hand-extended-outline',
  post: 'mailbox-outline',
  displayed: 'bulletin-board',
};

export function getDeadlineTone(deadline: CopyDeadline | null, today: CalendarDate): Tone {
  return deadline !== null && deadline.dueDate <= today ? 'warning' : 'primary';
}
