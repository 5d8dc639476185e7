import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { StackHeader } from '../../components/common/Header';
import { FallbackScreen } from '../../components/common/QueryFallback';
import { Screen } from '../../components/common/Screen';
import { ChecklistTab } from '../../components/editor/ChecklistTab';
import { DetailsTab } from '../../components/editor/DetailsTab';
import { DraftFooter, ReopenFooter } from '../../components/editor/EditorFooters';
import {
  type EditorTab,
  EditorTabBar,
  TabPanel,
  TabPanels,
} from '../../components/editor/EditorTabs';
import { ReadOnlyChecklist, ReadOnlyDetails } from '../../components/editor/ReadOnlyTabs';
import { SaveErrorBanner, SaveIndicator } from '../../components/editor/SaveFeedback';
import { useCompleteInspection } from '../../components/editor/useCompleteInspection';
import { SignatureTab } from '../../components/signature/SignatureTab';
import type { CompletionError } from '../../domain/completion';
import type { InspectionRecord } from '../../domain/records';
import { useDraftLeaveGuard } from '../../hooks/useDraftLeaveGuard';
import { useDraftStore } from '../../hooks/useDraftStore';
import { useInspectionRecord } from '../../hooks/useInspectionRecord';
import { useRenewalNeighbors } from '../../hooks/useRenewalNeighbors';
import { getInspectionName, getTargetName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import type { RootScreenProps } from '../../navigation/routes';
import type { RenewalNeighbors } from '../../storage/renewalNeighbors';

interface InspectionEditorProps {
  record: InspectionRecord;
  neighbors: RenewalNeighbors;
  initialTab: EditorTab;
}

function InspectionEditor({ record, neighbors, initialTab }: InspectionEditorProps): ReactElement {
  const { inspection, property } = record;
  const navigation = useNavigation();
  const store = useDraftStore(record, neighbors);
  const [tab, setTab] = useState(initialTab);
  const [hasUnsavedStrokes, setHasUnsavedStrokes] = useState(false);
  const [completionError, setCompletionError] = useState<CompletionError | null>(null);
  const [attemptNumber, setAttemptNumber] = useState(0);
  const allowLeaving = useDraftLeaveGuard(store, hasUnsavedStrokes);

  // On iOS the back swipe covers the whole screen, and would take the signature's strokes.
  const isSigning = tab === 'signature';
  useEffect(() => {
    if (!isSigning) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isSigning]);

  function selectTab(selectedTab: EditorTab): void {
    Keyboard.dismiss();
    void store.save();
    setTab(selectedTab);
  }

  const complete = useCompleteInspection({
    store,
    type: inspection.type,
    hasUnsavedStrokes,
    allowLeaving,
    showSignature: () => selectTab('signature'),
    showError: (error) => {
      selectTab(error.tab);
      setCompletionError(error);
      setAttemptNumber((current) => current + 1);
    },
  });
  // The screen that has just completed its inspection keeps its look until it closes.
  const isReadOnly = inspection.state === 'complete' && !complete.isRunning;

  return (
    <Screen
      header={
        <StackHeader
          title={getInspectionName(inspection, property.region)}
          subtitle={getTargetName(record)}
          actions={inspection.state === 'draft' && <SaveIndicator store={store} />}
        />
      }
      footer={
        isReadOnly ? (
          <ReopenFooter inspectionId={inspection.id} />
        ) : (
          <DraftFooter complete={complete} />
        )
      }
    >
      <EditorTabBar selectedTab={tab} onSelect={selectTab} />
      <SaveErrorBanner store={store} />
      <TabPanels>
        <TabPanel isSelected={tab === 'checklist'}>
          {isReadOnly ? (
            <ReadOnlyChecklist record={record} />
          ) : (
            <ChecklistTab
              store={store}
              photos={record.photos}
              previousItems={neighbors.predecessorItems}
              errorItemId={completionError?.tab === 'checklist' ? completionError.itemId : null}
              attemptNumber={attemptNumber}
            />
          )}
        </TabPanel>
        <TabPanel isSelected={tab === 'details'}>
          {isReadOnly ? (
            <ReadOnlyDetails record={record} />
          ) : (
            <DetailsTab
              store={store}
              region={property.region}
              type={inspection.type}
              customTypeName={inspection.customTypeName}
              previousExpiryDate={neighbors.predecessor?.expiryDate ?? null}
              errorField={completionError?.tab === 'details' ? completionError.field : null}
              attemptNumber={attemptNumber}
            />
          )}
        </TabPanel>
        <TabPanel isSelected={tab === 'signature'}>
          <SignatureTab record={record} onUnsavedChange={setHasUnsavedStrokes} />
        </TabPanel>
      </TabPanels>
    </Screen>
  );
}

export function InspectionEditScreen({ route }: RootScreenProps<'InspectionEdit'>): ReactElement {
  const { inspectionId, tab = 'checklist' } = route.params;
  const recordQuery = useInspectionRecord(inspectionId);
  const neighborsQuery = useRenewalNeighbors(inspectionId);

  if (!recordQuery.data) return <FallbackScreen title={t('editor.title')} query={recordQuery} />;
  if (!neighborsQuery.data) {
    return <FallbackScreen title={t('editor.title')} query={neighborsQuery} />;
  }
  return (
    <InspectionEditor
      key={inspectionId}
      record={recordQuery.data}
      neighbors={neighborsQuery.data}
      initialTab={tab}
    />
  );
}
