export const PHOTO_MAX_DIMENSION_PX = 1600;
export const PHOTO_MAX_BYTES = 5 * 1024 * 1024;
