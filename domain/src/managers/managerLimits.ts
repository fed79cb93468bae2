export const MAX_PHOTOS_PER_RINK = 10;
export const REPLY_MAX_LENGTH = 1000;
