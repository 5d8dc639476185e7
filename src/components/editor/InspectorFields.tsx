import type { ReactElement } from 'react';

import type { InspectionType } from '../../domain/inspectionType';
import type { Inspector } from '../../domain/inspector';
import type { Region } from '../../domain/region';
import { useSuggestedInspectors } from '../../hooks/useSuggestedInspectors';
import { getRegistrationLabel } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { Chip, ChipGroup } from '../common/Chip';
import { Columns } from '../common/Field';
import { Text } from '../common/Text';
import { TextField, type TextFieldProps } from '../common/TextField';

interface InspectorFieldsProps {
  type: InspectionType;
  region: Region;
  value: Inspector;
  /** Receives all three fields, as typed. */
  onChange: (inspector: Inspector) => void;
  onBlur?: () => void;
  errors?: Partial<Record<keyof Inspector, string>>;
  /** The inspection being edited, whose own inspector is not offered as a chip. */
  inspectionId?: string;
}

/** A heading, chips for the inspectors entered before, and three fields. For use in a `Card`. */
export function InspectorFields({
  type,
  region,
  value,
  onChange,
  onBlur,
  errors,
  inspectionId,
}: InspectorFieldsProps): ReactElement {
  const suggestedInspectors = useSuggestedInspectors(type, inspectionId);
  const { inspectorName, inspectorCompany, inspectorRegNo } = value;

  function getFieldProps(name: keyof Inspector): Omit<TextFieldProps, 'label'> {
    return {
      value: value[name] ?? '',
      onChangeText: (text) =>
        onChange({ inspectorName, inspectorCompany, inspectorRegNo, [name]: text }),
      onBlur,
      error: errors?.[name],
      autoCapitalize: 'words',
      autoCorrect: false,
    };
  }

  return (
    <>
      <Text variant="rowTitle" role="heading">
        {t('labels.field.inspector')}
      </Text>
      {suggestedInspectors.length > 0 && (
        <ChipGroup>
          {suggestedInspectors.map((inspector) => (
            <Chip
              key={inspector.inspectorName}
              role="radio"
              label={inspector.inspectorName}
              isSelected={inspector.inspectorName === inspectorName?.trim()}
              onPress={() => onChange(inspector)}
            />
          ))}
        </ChipGroup>
      )}
      <TextField {...getFieldProps('inspectorName')} label={t('editor.inspectorName')} />
      <Columns>
        <TextField {...getFieldProps('inspectorCompany')} label={t('labels.field.company')} />
        <TextField
          {...getFieldProps('inspectorRegNo')}
          label={getRegistrationLabel(type, region)}
          autoCapitalize="characters"
        />
      </Columns>
    </>
  );
}
