/** A 4-point grid. `lg` is the screen margin. */
export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32};

export const radius = {sm: 8, md: 12, control: 14, lg: 16, xl: 24, full: 999};

/** Minimum heights: a control grows with the system font scale. */
export const sizes = {touchTarget: 44, field: 48, button: 52};

/** A business card of 85 × 55 mm. */
export const CARD_ASPECT_RATIO = 85 / 55;

/** From this window width on, the tabs are a rail and a lead opens beside its list. */
export const WIDE_WINDOW_WIDTH = 700;

/** The widths that keep lines readable in a wide window. */
export const maxWidths = {content: 760, sheet: 560};
