export const MAX_NAME_LENGTH = 120;
export const MAX_ITEM_COUNT = 200;
export const MAX_ITEM_LABEL_LENGTH = 200;
export const MAX_ITEM_CODE_LENGTH = 64;
