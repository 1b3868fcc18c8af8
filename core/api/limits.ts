/** Records in one `POST /nights` or `POST /sync`. */
export const MAX_UPLOAD_BATCH_SIZE = 500;

/** Facts in one `GET /sync` response. */
export const PULL_PAGE_SIZE = 1000;

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;

/** Digits in a mailed code. */
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
