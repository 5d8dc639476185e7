/** A required record that does not exist. */
export const MISSING_APPEARANCE = { tone: 'warning', icon: 'alert-outline' } as const;
