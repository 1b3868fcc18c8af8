export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

/** The supported formats nest about 6 levels deep. */
export const MAX_JSON_DEPTH = 64;

/** A longer range is a mistyped or missing end date. */
export const MAX_PERIOD_DAYS = 31;
