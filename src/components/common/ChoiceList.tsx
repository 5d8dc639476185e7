import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChooseOptions } from '../../providers/dialogsContext';

import { RadioRow, Row } from './Row';

interface ChoiceListProps<Value> extends Omit<ChooseOptions<Value>, 'title'> {
  onChoose: (value: Value) => void;
}

/** The content of an action sheet, or with `selectedValue` of a picker. */
export function ChoiceList<Value>({
  choices,
  selectedValue,
  onChoose,
}: ChoiceListProps<Value>): ReactElement {
  return (
    <View style={styles.list}>
      {choices.map(({ value, label, description, icon, isDestructive }, choiceIndex) => {
        const row = { title: label, subtitle: description, icon, onPress: () => onChoose(value) };
        return selectedValue === undefined ? (
          <Row
            key={choiceIndex}
            {...row}
            tone={isDestructive ? 'danger' : 'primary'}
            trailing={null}
          />
        ) : (
          <RadioRow key={choiceIndex} {...row} isSelected={value === selectedValue} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the rows' padding, so that their content lines up with the sheet's title.
  list: { marginHorizontal: -14 },
});
