export const inspectionList = {} as const;
