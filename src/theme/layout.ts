export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;

/** The text scale limit by default. iOS would otherwise scale text by up to 3.6. */
export const MAX_FONT_SCALE = 2;

/** The text scale limit of labels in bars and tiles, whose size cannot grow. */
export const COMPACT_FONT_SCALE = 1.3;
