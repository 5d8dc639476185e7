import type { Inspection } from './inspection';

export type Inspector = Pick<Inspection, 'inspectorName' | 'inspectorCompany' | 'inspectorRegNo'>;

export interface KnownInspector extends Inspector {
  inspectorName: string;
}

const MAX_SUGGESTED_INSPECTORS = 5;

/** Keeps the first entry of each name, ignoring case, up to the number of chips that a form shows. */
export function selectSuggestedInspectors(inspectors: readonly Inspector[]): KnownInspector[] {
  const inspectorsByName = new Map<string, KnownInspector>();
  for (const { inspectorName, inspectorCompany, inspectorRegNo } of inspectors) {
    if (inspectorName === null || inspectorsByName.has(inspectorName.toLowerCase())) continue;
    const inspector = { inspectorName, inspectorCompany, inspectorRegNo };
    inspectorsByName.set(inspectorName.toLowerCase(), inspector);
  }
  return [...inspectorsByName.values()].slice(0, MAX_SUGGESTED_INSPECTORS);
}
