import { ChoiceList } from '../components/common/ChoiceList';
import { Confirmation } from '../components/common/Confirmation';
import type { System } from '../device/system';
import { AppError } from '../domain/errors';
import { describeError } from '../i18n/describeError';
import { t } from '../i18n/translate';

import type { ConfirmOptions, Dialogs } from './dialogsContext';

/** Builds the standard dialogs from the primitives. */
export function createDialogs(
  primitives: Pick<Dialogs, 'openSheet' | 'dismissSheet' | 'showNotice' | 'hideSnackbar'>,
  system: System,
): Dialogs {
  const { openSheet, showNotice } = primitives;

  async function confirm({ title, ...options }: ConfirmOptions): Promise<boolean> {
    const isConfirmed = await openSheet<boolean>({
      title,
      renderContent: (close) => (
        <Confirmation cancelLabel={t('common.cancel')} {...options} onAnswer={close} />
      ),
    });
    return isConfirmed === true;
  }

  async function showMessage(options: { title: string; message: string }): Promise<void> {
    await openSheet<boolean>({
      title: options.title,
      renderContent: (close) => (
        <Confirmation message={options.message} confirmLabel={t('common.ok')} onAnswer={close} />
      ),
    });
  }

  async function showError(error: unknown): Promise<void> {
    if (!(error instanceof AppError)) system.logError('Unexpected error', error);
    system.playHaptic('error');
    const description = describeError(error);
    if (error instanceof AppError && error.code === 'cameraPermissionDenied') {
      const isConfirmed = await confirm({ ...description, confirmLabel: t('common.openSettings') });
      if (isConfirmed) await system.openSettings();
    } else {
      await showMessage(description);
    }
  }

  return {
    ...primitives,
    confirm,
    confirmDiscard: (message = t('common.discard.message')) =>
      confirm({
        title: t('common.discard.title'),
        message,
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }),
    choose: ({ title, ...options }) =>
      openSheet({ title, renderContent: (close) => <ChoiceList {...options} onChoose={close} /> }),
    showMessage,
    showError: (error) => void showError(error),
    showSuccess: (message, action) => {
      system.playHaptic('success');
      showNotice(message, action);
    },
  };
}
