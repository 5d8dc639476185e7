import type { Inspection } from '../domain/inspection';
import type { InspectionType, StandardType } from '../domain/inspectionType';
import type { Property } from '../domain/property';
import type { Region } from '../domain/region';
import type { Unit } from '../domain/unit';

import { joinParts } from './format';
import { t } from './translate';

export function getTypeName(type: InspectionType, region: Region): string {
  return type === 'eicr' ? t('labels.type.eicr', { context: region }) : t(`labels.type.${type}`);
}

export function getShortTypeName(type: StandardType, region: Region): string {
  return type === 'eicr' ? getTypeName(type, region) : t(`labels.shortType.${type}`);
}

/** The custom name, or else the type's name in the region. */
export function getInspectionName(
  inspection: Pick<Inspection, 'type' | 'customTypeName'>,
  region: Region,
): string {
  return inspection.customTypeName ?? getTypeName(inspection.type, region);
}

/** "Alder House · Flat 2", or "Alder House" for the whole property. */
export function getTargetName(
  target: { property: Property; unit: Unit | null },
  separator?: string,
): string {
  return joinParts([target.property.name, target.unit?.label], separator);
}

/** "Rosa Okafor · Okafor Heating", or whichever of the two is known. */
export function formatInspector({
  inspectorName,
  inspectorCompany,
}: Pick<Inspection, 'inspectorName' | 'inspectorCompany'>): string {
  return joinParts([inspectorName, inspectorCompany]);
}

export function getRegistrationLabel(type: InspectionType, region: Region): string {
  return type === 'gas' && region === 'UK'
    ? t('labels.field.gasSafeNumber')
    : t('labels.field.registrationNumber', { context: region });
}

export function formatAddress(property: Property): string {
  const { addressLine1, addressLine2, city, postcode } = property;
  return joinParts([addressLine1, addressLine2, city, postcode], ', ');
}
