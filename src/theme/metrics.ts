export const MARGIN = 16;
export const GAP = 8;
export const CARD_RADIUS = 14;
export const BUTTON_RADIUS = 10;

/** The smallest touch target. */
export const TOUCH = 44;

/** Android's back gesture takes this much of each side, so keys and thumbs stay further in. */
export const GESTURE_EDGE = 24;

export const TWO_COLUMNS_FROM = 768;
export const WIDEST_CONTENT = 1000;

export const FLOATING_SHADOW = '0 6px 24px rgba(0, 0, 0, 0.25)';
