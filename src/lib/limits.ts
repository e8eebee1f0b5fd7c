export const LABEL_MAX = 40;
/** Active and archived together. */
export const ITEMS_MAX = 1000;
export const NOTE_MAX = 4000;

export const CHAIN_TITLE_MAX = 200;
export const CHAIN_SECTION_MAX = 10_000;
export const CHAIN_LINK_MAX = 500;
export const CHAIN_LINKS_MAX = 200;

export const REPORT_DAYS_MAX = 90;
export const REPORT_NAME_MAX = 60;
export const TOPIC_MAX = 4000;

export const FREE_DAYS = 14;
export const FREE_CUSTOM_ITEMS = 3;

export const RATING_MAX = 5;
export const USEFULNESS_MAX = 7;
export const COUNT_MAX = 99;
export const AMOUNT_MAX = 9999;
export const AMOUNT_DECIMALS = 2;
/** For a typed number or date. */
export const SHORT_ENTRY_MAX = 20;

export const PIN_MIN = 4;
export const PIN_MAX = 6;
export const PASSPHRASE_MIN = 8;
export const PASSPHRASE_MAX = 1000;
export const BACKUP_MEGABYTES_MAX = 100;
