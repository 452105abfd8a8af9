export const REQUEST_TIMEOUT_MILLISECONDS = 10_000;

/** A large request gets the time that it needs at this rate, or it would block the push queue. */
export const MIN_UPLOAD_BYTES_PER_MILLISECOND = 20;

/** Applies once the headers have arrived: a page of documents needs longer on a slow link. */
export const RESPONSE_BODY_TIMEOUT_MILLISECONDS = 60_000;

export const POLL_INTERVAL_MILLISECONDS = 30_000;
export const FIRST_RETRY_DELAY_MILLISECONDS = 1_000;
export const MAX_RETRY_DELAY_MILLISECONDS = 30_000;

/** Well below the server's request limit, so that a failed upload repeats little. */
export const INITIAL_PUSH_BATCH_BYTES = 1_000_000;

export const TOKEN_RENEWAL_INTERVAL_MILLISECONDS = 24 * 60 * 60 * 1000;
