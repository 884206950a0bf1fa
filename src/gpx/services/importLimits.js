export const MAX_FILE_BYTE_COUNT = 25e6;
export const MAX_ITEM_COUNT = 10000;
// An exported point takes at most 56 bytes, so any one track fits in a file that can be imported.
export const MAX_TRACK_POINT_COUNT = 400000;
