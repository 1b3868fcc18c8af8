export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

/** CSV lines or JSON records. Twenty years of ten entries a day are 73,000. */
export const MAX_RECORD_COUNT = 500_000;

/** CSV cells or JSON values. Each takes far more memory than the one byte that it needs in a file. */
export const MAX_VALUE_COUNT = 3_000_000;

/** The supported formats nest about 6 levels deep. */
export const MAX_JSON_DEPTH = 64;

/** A longer range is a mistyped or missing end date. */
export const MAX_PERIOD_DAYS = 31;
