import { listSuggestedCustomNames } from './expirySuggestions';
import type { InspectionSubject } from './inspection';
import type { Portfolio } from './portfolio';
import type { Region } from './region';

const MAX_USED_CUSTOM_NAMES = 8;

/** With several properties and none in `preset`, `propertyId` is empty: the user must choose. */
export function createDefaultSubject(
  { properties }: Portfolio,
  preset: Partial<InspectionSubject> = {},
): InspectionSubject {
  const onlyProperty = properties.length === 1 ? properties[0] : undefined;
  return {
    propertyId: preset.propertyId ?? onlyProperty?.id ?? '',
    unitId: preset.unitId ?? null,
    isCommonAreaOnly: preset.isCommonAreaOnly ?? false,
    type: preset.type ?? 'gas',
    customTypeName: preset.customTypeName ?? null,
  };
}

/** Returns the most recently used custom names, then the region's usual ones, each once. */
export function listCustomNames({ inspections }: Portfolio, region: Region): string[] {
  const usedNames = inspections.flatMap(({ customTypeName }) => customTypeName ?? []);
  return removeDuplicateNames([
    ...removeDuplicateNames(usedNames).slice(0, MAX_USED_CUSTOM_NAMES),
    ...listSuggestedCustomNames(region),
  ]);
}

function removeDuplicateNames(names: readonly string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    if (!namesByKey.has(name.toLowerCase())) namesByKey.set(name.toLowerCase(), name);
  }
  return [...namesByKey.values()];
}
