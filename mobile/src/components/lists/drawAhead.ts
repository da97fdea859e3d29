/** As on phones. In a browser FlashList would draw twice as far, each time a list appears. */
export const DRAW_AHEAD = 250;
