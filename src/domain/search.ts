import { joinParts } from '../i18n/format';
import { formatAddress, getTypeName } from '../i18n/names';
import { t } from '../i18n/translate';

import { groupBy } from './collections';
import { isDue, sortByExpiry } from './inspectionFilters';
import { INSPECTION_TYPES } from './inspectionType';
import type { InspectionEntry, Portfolio, PropertyEntry } from './portfolio';
import { REGIONS } from './region';
import { normalizeSearchText, splitSearchWords } from './searchText';
import type { InspectionStatus } from './status';
import type { Unit } from './unit';

const SEARCH_KINDS = ['property', 'unit', 'inspection', 'inspector'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

export type InspectorNames = Pick<InspectionEntry, 'inspectorName' | 'inspectorCompany'>;

export type SearchResult = { id: string } & (
  | { kind: 'property'; property: PropertyEntry }
  | { kind: 'unit'; unit: Unit; property: PropertyEntry }
  | { kind: 'inspection'; inspection: InspectionEntry }
  | { kind: 'inspector'; inspector: InspectorNames; inspectionCount: number }
);

export interface SearchGroup {
  kind: SearchKind;
  results: SearchResult[];
}

interface SearchIndexEntry {
  result: SearchResult;
  normalizedText: string;
}

type Fields = (string | null | undefined)[];

function normalizeFields(fields: Fields): string {
  return normalizeSearchText(joinParts(fields, '\n'));
}

function createEntry(result: SearchResult, fields: Fields): SearchIndexEntry {
  return { result, normalizedText: normalizeFields(fields) };
}

function indexProperty(property: PropertyEntry): SearchIndexEntry {
  return createEntry({ kind: 'property', id: property.id, property }, [
    property.name,
    formatAddress(property),
    property.postcode?.replaceAll(' ', ''),
  ]);
}

function indexUnits(property: PropertyEntry): SearchIndexEntry[] {
  return property.units.map((unit) =>
    createEntry({ kind: 'unit', id: unit.id, unit, property }, [
      property.name,
      unit.label,
      unit.tenantName,
    ]),
  );
}

function indexInspections(inspections: readonly InspectionEntry[]): SearchIndexEntry[] {
  // Translating is slow, so each name is looked up once and not for each inspection.
  const namesByType = new Map(
    INSPECTION_TYPES.map((type) => [
      type,
      [...new Set(REGIONS.map((region) => getTypeName(type, region)))].join('\n'),
    ]),
  );
  const statusNames: Record<InspectionStatus, string> = t('labels.status', { returnObjects: true });

  return sortByExpiry(inspections).map((inspection) =>
    createEntry({ kind: 'inspection', id: inspection.id, inspection }, [
      inspection.customTypeName,
      namesByType.get(inspection.type),
      inspection.property.name,
      inspection.unit?.label,
      inspection.certificateRef,
      inspection.inspectorName,
      inspection.inspectorCompany,
      statusNames[inspection.status],
      isDue(inspection) ? statusNames[inspection.dateStatus] : null,
    ]),
  );
}

/** The same for all spellings of a name and company that search treats as equal. */
function getInspectorId({ inspectorName, inspectorCompany }: InspectorNames): string {
  return normalizeFields([inspectorName, inspectorCompany]);
}

/** An inspector is spelled as on the newest of their inspections. */
function indexInspectors(inspections: readonly InspectionEntry[]): SearchIndexEntry[] {
  const inspectionsByInspector = groupBy(inspections, getInspectorId);
  inspectionsByInspector.delete('');

  return Array.from(inspectionsByInspector, ([id, group]) => {
    const inspector = {
      inspectorName: group[0]?.inspectorName ?? null,
      inspectorCompany: group[0]?.inspectorCompany ?? null,
    };
    return {
      result: { kind: 'inspector', id, inspector, inspectionCount: group.length },
      normalizedText: id,
    };
  });
}

/** Normalizes every searchable text once, so that a keystroke only compares strings. */
function createSearchIndex({ properties, inspections }: Portfolio): SearchIndexEntry[] {
  return [
    ...properties.map(indexProperty),
    ...properties.flatMap(indexUnits),
    ...indexInspections(inspections),
    ...indexInspectors(inspections),
  ];
}

const indexesByPortfolio = new WeakMap<Portfolio, SearchIndexEntry[]>();

/** Builds a portfolio's index once, for all the screens that search it. */
export function getSearchIndex(portfolio: Portfolio): readonly SearchIndexEntry[] {
  const index = indexesByPortfolio.get(portfolio) ?? createSearchIndex(portfolio);
  indexesByPortfolio.set(portfolio, index);
  return index;
}

/**
 * Returns the entries that contain every word of `query`, in any order. Those that contain the
 * whole phrase come first, so that "flat 2" ranks Flat 2 above a Flat 1 with a 2 in its reference.
 */
export function findSearchResults(
  index: readonly SearchIndexEntry[],
  query: string,
): SearchResult[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return [];

  const phrase = words.join(' ');
  const phraseMatches: SearchResult[] = [];
  const wordMatches: SearchResult[] = [];
  for (const { result, normalizedText } of index) {
    if (normalizedText.includes(phrase)) {
      phraseMatches.push(result);
    } else if (words.every((word) => normalizedText.includes(word))) {
      wordMatches.push(result);
    }
  }
  return [...phraseMatches, ...wordMatches];
}

/** Omits a kind without results. */
export function groupSearchResults(results: readonly SearchResult[]): SearchGroup[] {
  const resultsByKind = groupBy(results, (result) => result.kind);
  return SEARCH_KINDS.map((kind) => ({ kind, results: resultsByKind.get(kind) ?? [] })).filter(
    (group) => group.results.length > 0,
  );
}

export function filterByInspector(
  inspections: readonly InspectionEntry[],
  inspector: InspectorNames,
): InspectionEntry[] {
  const inspectorId = getInspectorId(inspector);
  return inspections.filter((inspection) => getInspectorId(inspection) === inspectorId);
}
