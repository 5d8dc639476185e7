import { StackActions, useNavigation } from '@react-navigation/native';

import {
  type CompletionError,
  countFailuresUnderPass,
  findFirstCompletionError,
} from '../../domain/completion';
import type { InspectionType } from '../../domain/inspectionType';
import { type Action, useAction } from '../../hooks/useAction';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';
import { useDevice } from '../../providers/servicesContext';
import { completeInspection } from '../../services/completeInspection';
import type { DraftStore } from '../../services/draftStore';
import { useOfferRenewalLink } from '../renewal/useOfferRenewalLink';

interface CompletionOptions {
  store: DraftStore;
  type: InspectionType;
  hasUnsavedStrokes: boolean;
  showError: (error: CompletionError) => void;
  showSignature: () => void;
  allowLeaving: () => void;
}

/** Returns a function that goes back to Inspection Detail if it is below, or else opens it. */
function useShowDetail(): (inspectionId: string) => void {
  const navigation = useNavigation();
  return function showDetail(inspectionId) {
    const routeBelow = navigation.getState()?.routes.at(-2);
    const params = routeBelow?.name === 'InspectionDetail' ? routeBelow.params : undefined;
    const isDetailBelow =
      params && 'inspectionId' in params && params.inspectionId === inspectionId;
    navigation.dispatch(
      isDetailBelow
        ? StackActions.pop()
        : StackActions.replace('InspectionDetail', { inspectionId }),
    );
  };
}

/** "Mark complete": saves, checks, asks what is doubtful, completes and leaves the editor. */
export function useCompleteInspection(options: CompletionOptions): Action<[]> {
  const { store, type, hasUnsavedStrokes, showError, showSignature, allowLeaving } = options;
  const dialogs = useDialogs();
  const { system } = useDevice();
  const offerRenewalLink = useOfferRenewalLink();
  const showDetail = useShowDetail();
  const writeCompleteState = useWrite(completeInspection);

  async function confirmOverallResult(): Promise<boolean> {
    const failureCount = countFailuresUnderPass(store.getState());
    if (failureCount === 0) return true;
    const isConfirmed = await dialogs.confirm({
      title: t('editor.passWithFailures.title', { count: failureCount }),
      message: t('editor.passWithFailures.message'),
      confirmLabel: t('editor.passWithFailures.confirm'),
      cancelLabel: t('editor.passWithFailures.cancel'),
    });
    if (!isConfirmed) showError({ tab: 'details', field: 'overallResult' });
    return isConfirmed;
  }

  async function confirmSignature(): Promise<boolean> {
    if (!hasUnsavedStrokes) return true;
    const isConfirmed = await dialogs.confirm({
      title: t('editor.unsavedSignature.title'),
      message: t('editor.unsavedSignature.message'),
      confirmLabel: t('editor.unsavedSignature.confirm'),
      cancelLabel: t('editor.unsavedSignature.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) showSignature();
    return isConfirmed;
  }

  return useAction(async () => {
    // The Undo snackbar would cover an error at the bottom of the form.
    dialogs.hideSnackbar();
    const status = await store.save();
    const state = store.getState();
    if (status === 'failed') throw state.saveError;

    const error = findFirstCompletionError(state, type, state.limits);
    if (error) {
      system.playHaptic('warning');
      showError(error);
      return;
    }
    if (!(await confirmOverallResult()) || !(await confirmSignature())) return;

    await writeCompleteState(store.inspectionId);
    allowLeaving();
    dialogs.showSuccess(t('editor.completed'));
    await offerRenewalLink(store.inspectionId);
    showDetail(store.inspectionId);
  });
}
