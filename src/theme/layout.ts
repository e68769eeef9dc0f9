export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { control: 12, card: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Content stops growing at this width on tablets and unfolded phones. */
export const MAX_CONTENT_WIDTH = 600;
