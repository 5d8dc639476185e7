import type { ReactElement } from 'react';

import { Button } from './Button';
import { Text } from './Text';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onAnswer: (isConfirmed: boolean) => void;
}

/** The content of a sheet that asks a question. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmationProps): ReactElement {
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'danger' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      {cancelLabel !== undefined && (
        <Button label={cancelLabel} variant="tonal" onPress={() => onAnswer(false)} />
      )}
    </>
  );
}
