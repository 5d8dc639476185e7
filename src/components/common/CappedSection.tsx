import { type ReactElement, useState } from 'react';

import { t } from '../../i18n/translate';

import { RowCard } from './Card';
import { Section } from './Section';

interface CappedSectionProps<Item> {
  title: string;
  items: readonly Item[];
  maxRowCount: number;
  /** Returns a row with a key. */
  renderRow: (item: Item) => ReactElement;
  /** Opens the whole list. Without it, a section with hidden rows expands in place. */
  onSeeAll?: () => void;
}

/** A section with the first rows of a list, or nothing when the list is empty. */
export function CappedSection<Item>({
  title,
  items,
  maxRowCount,
  renderRow,
  onSeeAll,
}: CappedSectionProps<Item>): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;

  const visibleItems = isExpanded ? items : items.slice(0, maxRowCount);
  const label = t('common.seeAll', { count: items.length });
  const seeAllAction = {
    label,
    accessibilityLabel: t('common.seeAllLabel', { label, section: title }),
    onPress: onSeeAll ?? (() => setIsExpanded(true)),
  };
  return (
    <Section title={title} action={visibleItems.length < items.length ? seeAllAction : undefined}>
      <RowCard>{visibleItems.map(renderRow)}</RowCard>
    </Section>
  );
}
