import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDraftState } from '../../hooks/useDraftStore';
import { describeError } from '../../i18n/describeError';
import { t } from '../../i18n/translate';
import type { DraftStore, SaveStatus } from '../../services/draftStore';
import { readableColumn, spacing } from '../../theme/metrics';
import { Banner } from '../common/Banner';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

const SAVED = { icon: 'check', label: t('editor.saveStatus.saved') } as const;
const UNSAVED = { icon: 'alert-circle', label: t('editor.saveStatus.unsaved') } as const;

const INDICATORS: Record<SaveStatus, { icon: IconName; label: string }> = {
  saved: SAVED,
  // A write takes a few milliseconds, so a label of its own would flicker on each tap.
  writing: SAVED,
  typing: { icon: 'dots-horizontal', label: t('editor.saveStatus.saving') },
  invalid: UNSAVED,
  failed: UNSAVED,
};

/** For the header. */
export function SaveIndicator({ store }: { store: DraftStore }): ReactElement {
  const { icon, label } = useDraftState(store, (state) => INDICATORS[state.status]);
  return (
    <View style={styles.indicator}>
      <Icon name={icon} size={16} color="headerTextSecondary" />
      <Text variant="secondary" color="headerTextSecondary" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

/** A banner, because a sheet would close the keyboard in the middle of a sentence. */
export function SaveErrorBanner({ store }: { store: DraftStore }): ReactElement | null {
  const error = useDraftState(store, (state) => state.saveError);
  const description =
    error === null
      ? null
      : describeError(error, {
          title: t('editor.saveFailed.title'),
          message: t('editor.saveFailed.message'),
        });
  useAnnouncement(description?.title);

  if (!description) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Banner
        tone="danger"
        icon="alert-circle"
        {...description}
        action={{ label: t('common.retry'), onPress: () => void store.save() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    // Fits the longest label, so that the title does not reflow as the status changes.
    minWidth: 94,
    marginLeft: spacing.xs,
    marginRight: spacing.md,
  },
  banner: { ...readableColumn, padding: spacing.sm },
});
