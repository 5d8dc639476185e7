import type { ReactElement } from 'react';

import { t } from '../../i18n/translate';
import type { TaskProgress } from '../../services/longTask';

import { Card } from './Card';
import { ProgressPanel } from './ProgressPanel';

interface TaskProgressCardProps {
  progress: TaskProgress;
  onCancel: () => void;
}

/** Shows the progress of `useLongTask`. */
export function TaskProgressCard({ progress, onCancel }: TaskProgressCardProps): ReactElement {
  const { stage, steps, canCancel } = progress;
  const hasSteps = steps !== null && steps.totalCount > 0;
  return (
    <Card>
      <ProgressPanel
        title={stage}
        detail={hasSteps ? t('backup.stepCount', steps) : undefined}
        fraction={hasSteps ? steps.completedCount / steps.totalCount : null}
        onCancel={canCancel ? onCancel : undefined}
      />
    </Card>
  );
}
