export const REQUEST_TIMEOUT_MILLISECONDS = 10_000;

/** Applies once the headers have arrived: a page of documents needs longer on a slow link. */
export const RESPONSE_BODY_TIMEOUT_MILLISECONDS = 60_000;

export const POLL_INTERVAL_MILLISECONDS = 30_000;
export const FIRST_RETRY_DELAY_MILLISECONDS = 1_000;
export const MAX_RETRY_DELAY_MILLISECONDS = 30_000;

/** Well below the server's request limit, so that an upload fits within the request timeout. */
export const INITIAL_PUSH_BATCH_BYTES = 1_000_000;

export const TOKEN_RENEWAL_INTERVAL_MILLISECONDS = 24 * 60 * 60 * 1000;
