import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { STANDARD_TYPES, type StandardType } from '../../domain/inspectionType';
import {
  DEFAULT_REQUIRED_TYPES,
  type PropertyFields,
  type PropertyFormInput,
} from '../../domain/property';
import { type Region, REGIONS } from '../../domain/region';
import { getTypeName } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { Card } from '../common/Card';
import { Chip, ChipGroup } from '../common/Chip';
import { Columns, Field } from '../common/Field';
import { FormTextField } from '../common/FormTextField';

interface PropertyFormProps {
  form: UseFormReturn<PropertyFormInput, unknown, PropertyFields>;
}

export function PropertyForm({ form }: PropertyFormProps): ReactElement {
  const { control, setValue } = form;
  const [region, requiredTypes] = useWatch({ control, name: ['region', 'requiredTypes'] });

  function changeRegion(newRegion: Region): void {
    const hasDefaultTypes = requiredTypes.join() === DEFAULT_REQUIRED_TYPES[region].join();
    setValue('region', newRegion, { shouldDirty: true });
    if (hasDefaultTypes) setValue('requiredTypes', DEFAULT_REQUIRED_TYPES[newRegion]);
  }

  function toggleRequiredType(toggledType: StandardType): void {
    const types = STANDARD_TYPES.filter((type) =>
      type === toggledType ? !requiredTypes.includes(type) : requiredTypes.includes(type),
    );
    setValue('requiredTypes', types, { shouldDirty: true });
  }

  const wordsField = { control, autoCapitalize: 'words' } as const;
  return (
    <>
      <Card>
        <FormTextField
          {...wordsField}
          name="name"
          label={t('propertyForm.name')}
          placeholder={t('propertyForm.namePlaceholder')}
        />
        <FormTextField {...wordsField} name="addressLine1" label={t('propertyForm.addressLine1')} />
        <FormTextField {...wordsField} name="addressLine2" label={t('propertyForm.addressLine2')} />
        <Columns>
          <FormTextField
            {...wordsField}
            name="city"
            label={t('propertyForm.city', { context: region })}
          />
          <FormTextField
            control={control}
            name="postcode"
            label={t('propertyForm.postcode', { context: region })}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Columns>
      </Card>
      <Card>
        <Field label={t('propertyForm.region')} hint={t('propertyForm.regionHint')}>
          <ChipGroup>
            {REGIONS.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={t(`labels.region.${option}`)}
                isSelected={option === region}
                onPress={() => changeRegion(option)}
              />
            ))}
          </ChipGroup>
        </Field>
        <Field label={t('propertyForm.requiredTypes')} hint={t('propertyForm.requiredTypesHint')}>
          <ChipGroup>
            {STANDARD_TYPES.map((type) => (
              <Chip
                key={type}
                role="checkbox"
                label={getTypeName(type, region)}
                isSelected={requiredTypes.includes(type)}
                onPress={() => toggleRequiredType(type)}
              />
            ))}
          </ChipGroup>
        </Field>
      </Card>
      <Card>
        <FormTextField control={control} name="notes" label={t('labels.field.notes')} multiline />
      </Card>
    </>
  );
}
