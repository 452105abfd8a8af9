/** The server answered with an error status. */
export class ApiError extends Error {
  override name = "ApiError";

  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`The request failed with status ${status} and code "${code}".`);
  }
}

/** No complete response arrived. */
export class NetworkError extends Error {
  override name = "NetworkError";

  constructor(readonly isTimeout: boolean) {
    super(isTimeout ? "The request timed out." : "The server is unreachable.");
  }
}

export function hasHttpStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isRequestError(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}
