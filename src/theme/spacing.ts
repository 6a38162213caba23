/** A 4 dp scale. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { chip: 12, control: 16, option: 20, card: 24, sheet: 28 } as const;

export const MIN_TOUCH_TARGET = 48;
