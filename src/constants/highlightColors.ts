/** A secondary control on a `HighlightCard`. It is translucent, so that it follows the gradient. */
export const HIGHLIGHT_CONTROL_COLOR = '#FFFFFF24';
