export const MIN_DIFFICULTY = 1;
export const MAX_DIFFICULTY = 10;
