import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import { createContext, type ReactNode, useContext } from 'react';

export interface SheetOptions<Value> {
  title: string;
  /** Keeps a stray tap or swipe from closing the sheet and losing typed text. */
  hasInput?: boolean;
  /** Called once. Content that changes is a component with its own state. */
  renderContent: (close: (value: Value | null) => void) => ReactNode;
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: MaterialDesignIconsIconName;
  isDestructive?: boolean;
}

export interface ChooseOptions<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  /** When given, the choices are radio buttons. */
  selectedValue?: Value;
}

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

/** A sheet resolves to null, or false, when it is dismissed or another sheet replaces it. */
export interface Dialogs {
  openSheet: <Value>(options: SheetOptions<Value>) => Promise<Value | null>;
  dismissSheet: () => void;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Asks before unsaved input is dropped. */
  confirmDiscard: (message?: string) => Promise<boolean>;
  choose: <Value>(options: ChooseOptions<Value>) => Promise<Value | null>;
  showMessage: (options: { title: string; message: string }) => Promise<void>;
  showError: (error: unknown) => void;
  /** A snackbar with the success haptic. */
  showSuccess: (message: string, action?: SnackbarAction) => void;
  /** A snackbar alone. */
  showNotice: (message: string, action?: SnackbarAction) => void;
  hideSnackbar: () => void;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) throw new Error('useDialogs requires DialogProvider');
  return dialogs;
}
