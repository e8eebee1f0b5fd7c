export const LABEL_MAX = 40;
export const CHAIN_LINK_MAX = 500;
export const NOTE_MAX = 4000;
export const REPORT_DAYS_MAX = 90;
export const FREE_DAYS = 14;
export const FREE_CUSTOM_ITEMS = 3;

export const RATING_MAX = 5;
export const USEFULNESS_MAX = 7;
export const COUNT_MAX = 99;

export const PIN_MIN = 4;
export const PIN_MAX = 6;
export const PASSPHRASE_MIN = 8;
export const BACKUP_MEGABYTES_MAX = 100;
