export const inspectionDetail = {} as const;
