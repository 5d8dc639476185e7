import { type PropsWithChildren, type ReactElement, useEffect, useReducer } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import type { FakeDevice } from '../fakes/fakeDevice';

const MIN_FRAMED_WIDTH = 900;
const PANEL_REFRESH_MS = 1000;

function DevicePanel({ device }: { device: FakeDevice }): ReactElement {
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, PANEL_REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  const { pending } = device.reminderScheduler;
  const { drafts } = device.mailComposer;
  return (
    <ScrollView style={styles.panel}>
      <Text style={styles.heading}>Composed mail ({drafts.length})</Text>
      {drafts.map((draft, draftIndex) => (
        <Text key={draftIndex}>{JSON.stringify(draft, null, 2)}</Text>
      ))}
      <Text style={styles.heading}>Pending reminders ({pending.length})</Text>
      {pending.map(({ id, inspectionId, fireAt, body }) => (
        <Text
          key={id}
          role="link"
          onPress={() => device.reminderScheduler.tapReminder(inspectionId)}
        >
          {fireAt.toDateString()}: {body}
        </Text>
      ))}
    </ScrollView>
  );
}

/** In a wide window, shows the app at a phone's size beside what the fakes received. */
export function PreviewFrame({
  device,
  children,
}: PropsWithChildren<{ device: FakeDevice }>): ReactElement {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WIDTH;
  return (
    <View style={[styles.fill, isFramed && styles.page]}>
      <View style={isFramed ? styles.phone : styles.fill}>{children}</View>
      {isFramed && <DevicePanel device={device} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  page: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    backgroundColor: '#dde2e9',
  },
  phone: { width: 390, maxHeight: 844, borderRadius: 24, overflow: 'hidden' },
  panel: { maxWidth: 480 },
  heading: { fontWeight: 'bold', marginTop: 16, marginBottom: 4 },
});
