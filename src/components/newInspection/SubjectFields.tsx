import type { ComponentType, ReactElement } from 'react';
import type { FieldError } from 'react-hook-form';

import type { InspectionSubject } from '../../domain/inspection';
import type { InspectionType } from '../../domain/inspectionType';
import type { Portfolio } from '../../domain/portfolio';
import type { Region } from '../../domain/region';
import { t } from '../../i18n/translate';
import { Section } from '../common/Section';

import { CustomNameField } from './CustomNameField';
import { PropertyField, UnitField } from './TargetFields';
import type { TypePickerProps } from './TypePickers';

interface SubjectFieldsProps {
  portfolio: Portfolio;
  region: Region;
  isPropertyFixed: boolean;
  TypePicker: ComponentType<TypePickerProps>;
  value: InspectionSubject;
  onChange: (subject: InspectionSubject) => void;
  errors?: { propertyId?: FieldError; customTypeName?: FieldError };
}

/** What is inspected, and where. */
export function SubjectFields({
  portfolio,
  region,
  isPropertyFixed,
  TypePicker,
  value,
  onChange,
  errors,
}: SubjectFieldsProps): ReactElement {
  const { properties, propertiesById } = portfolio;
  const property = propertiesById.get(value.propertyId);

  function changeType(type: InspectionType): void {
    onChange({ ...value, type, customTypeName: type === 'custom' ? value.customTypeName : null });
  }

  return (
    <>
      {!isPropertyFixed && properties.length > 1 && (
        <PropertyField
          properties={properties}
          value={value}
          onChange={onChange}
          error={errors?.propertyId?.message}
        />
      )}
      {property && <UnitField property={property} value={value} onChange={onChange} />}
      <Section title={t('newInspection.type')}>
        <TypePicker region={region} value={value.type} onChange={changeType} />
        {value.type === 'custom' && (
          <CustomNameField
            portfolio={portfolio}
            region={region}
            value={value.customTypeName ?? ''}
            onChange={(customTypeName) => onChange({ ...value, customTypeName })}
            error={errors?.customTypeName?.message}
          />
        )}
      </Section>
    </>
  );
}
