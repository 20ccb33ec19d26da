/** A 4-point grid. `lg` is the screen margin. */
export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32};

export const radius = {sm: 8, md: 12, control: 14, lg: 16, xl: 24, full: 999};

/** Minimum heights: a control grows with the system font scale. */
export const sizes = {touchTarget: 44, field: 48, button: 52};

/** A business card of 85 × 55 mm. */
export const CARD_ASPECT_RATIO = 85 / 55;
