export const newInspection = {} as const;
