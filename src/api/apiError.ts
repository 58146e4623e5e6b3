/** A failed request. `code` is the server's error code, or `offline` when no answer arrived. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
    /** The error codes of each invalid field. */
    readonly fields: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the server was unreachable, too slow or temporarily refusing requests. */
export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && [null, 502, 503, 504].includes(error.status);
}
