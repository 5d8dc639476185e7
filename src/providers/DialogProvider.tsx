import {
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  startTransition,
  useMemo,
  useState,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Sheet } from '../components/common/Sheet';
import { Snackbar } from '../components/common/Snackbar';
import type { System } from '../device/system';

import { createDialogs } from './createDialogs';
import {
  type Dialogs,
  DialogsContext,
  type SheetOptions,
  type SnackbarAction,
} from './dialogsContext';
import { ReportFooterHeightContext } from './footerContext';
import { useDevice } from './servicesContext';

interface SheetState {
  id: string;
  title: string;
  hasInput: boolean;
  content: ReactNode;
  /** False while the sheet slides out. */
  isOpen: boolean;
  dismiss: () => void;
}

interface SnackbarState {
  id: string;
  message: string;
  action?: SnackbarAction;
}

function createSheetControls(
  setSheet: Dispatch<SetStateAction<SheetState | null>>,
  system: System,
): Pick<Dialogs, 'openSheet' | 'dismissSheet'> {
  let dismissLastSheet: (() => void) | undefined;

  function openSheet<Value>({
    title,
    hasInput = false,
    renderContent,
  }: SheetOptions<Value>): Promise<Value | null> {
    return new Promise((resolve) => {
      const id = system.createId();
      function close(value: Value | null): void {
        Keyboard.dismiss();
        setSheet((current) => (current?.id === id ? { ...current, isOpen: false } : current));
        resolve(value);
      }
      dismissLastSheet?.();
      dismissLastSheet = () => close(null);
      Keyboard.dismiss();
      setSheet({
        id,
        title,
        hasInput,
        content: renderContent(close),
        isOpen: true,
        dismiss: dismissLastSheet,
      });
    });
  }

  return { openSheet, dismissSheet: () => dismissLastSheet?.() };
}

/** Hosts one bottom sheet and one snackbar above every screen. */
export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const { system } = useDevice();
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const [snackbar, setSnackbar] = useState<SnackbarState | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const dialogs = useMemo(() => {
    function showNotice(message: string, action?: SnackbarAction): void {
      // The change that the notice reports is shown first.
      startTransition(() => setSnackbar({ id: system.createId(), message, action }));
    }
    return createDialogs(
      {
        ...createSheetControls(setSheet, system),
        showNotice,
        hideSnackbar: () => setSnackbar(null),
      },
      system,
    );
  }, [system]);

  return (
    <DialogsContext value={dialogs}>
      {/* Not collapsable: otherwise a change of aria-hidden would re-parent the native stack. */}
      <View collapsable={false} style={styles.content} aria-hidden={sheet?.isOpen === true}>
        <ReportFooterHeightContext value={setFooterHeight}>{children}</ReportFooterHeightContext>
        {snackbar && (
          <Snackbar
            key={snackbar.id}
            message={snackbar.message}
            action={snackbar.action}
            footerHeight={footerHeight}
            onDismiss={() => setSnackbar((current) => (current === snackbar ? null : current))}
          />
        )}
      </View>
      {sheet && (
        <Sheet
          key={sheet.id}
          title={sheet.title}
          hasInput={sheet.hasInput}
          isOpen={sheet.isOpen}
          onDismiss={sheet.dismiss}
          onClosed={() => setSheet((current) => (current?.id === sheet.id ? null : current))}
        >
          {sheet.content}
        </Sheet>
      )}
    </DialogsContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
