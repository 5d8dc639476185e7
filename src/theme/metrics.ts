export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { field: 8, button: 10, card: 14, header: 20, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const CARD_SHADOW = '0 1px 4px rgba(0, 0, 0, 0.08)';

/** Centers content at a readable width on tablets. */
export const readableColumn = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;
