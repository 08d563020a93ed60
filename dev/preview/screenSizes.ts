/** Heights by width, in points: a small, a usual and a large phone. */
export const SCREEN_HEIGHTS = { 320: 568, 390: 844, 430: 932 }
