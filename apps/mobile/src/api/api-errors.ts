import type { ErrorCode, Schemas } from './api-types';

/** The API answered with an error reply. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  readonly field: string | null;

  constructor(status: number, reply: Schemas['ErrorReply']) {
    super(reply.message);
    this.status = status;
    this.code = reply.code;
    this.field = reply.field;
  }
}

export type ConnectionErrorKind = 'unreachable' | 'timeout' | 'unexpectedReply' | 'cancelled';

/** No reply came from the API, so the request may or may not have been applied. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
  readonly kind: ConnectionErrorKind;

  constructor(kind: ConnectionErrorKind, cause?: unknown) {
    super(`request got no API reply: ${kind}`, { cause });
    this.kind = kind;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
