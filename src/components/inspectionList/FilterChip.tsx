import type { ReactElement } from 'react';

import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n/translate';
import { type Choice, useDialogs } from '../../providers/dialogsContext';
import { Chip } from '../common/Chip';

interface FilterChipProps<Value> {
  name: string;
  /** The first choice turns the filter off. */
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows a filter's name, or its value once set, and opens a sheet to change it. */
export function FilterChip<Value>({
  name,
  choices,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const dialogs = useDialogs();
  const selectedChoice = choices.find((choice) => choice.value === value);
  const valueLabel = selectedChoice?.label ?? name;
  const isActive = selectedChoice !== choices[0];

  const chooseValue = useAction(async () => {
    // The sheet resolves to the whole choice, because null is both a value and a dismissal.
    const choice = await dialogs.choose({
      title: name,
      choices: choices.map((option) => ({ ...option, value: option })),
      selectedValue: selectedChoice,
    });
    if (choice) onChange(choice.value);
  });

  return (
    <Chip
      label={isActive ? valueLabel : name}
      accessibilityLabel={t('inspectionList.filterLabel', { name, value: valueLabel })}
      isSelected={isActive}
      trailingIcon="chevron-down"
      onPress={chooseValue.run}
    />
  );
}
