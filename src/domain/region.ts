import { z } from 'zod';

export const REGIONS = ['UK', 'US'] as const;
export const regionSchema = z.enum(REGIONS);
export type Region = z.infer<typeof regionSchema>;

/** `regionCode` is the locale's ISO 3166 code, which is `GB` for the UK and may be null. */
export function getDefaultRegion(regionCode: string | null): Region {
  return regionCode === 'US' ? 'US' : 'UK';
}
