export const POINTS_PER_BID_TRICK = 10;
export const POINTS_PER_OVERTRICK = 1;
export const PROGRESSIVE_ROUNDS = 13;
export const RENEGE_TRICKS = 3;
export const TEN_BID = 10;
