import type { ErrorCode, Schemas } from '@/api/api-types';

export function buildErrorResponse(status: number, code: ErrorCode, message: string = code): Response {
  return Response.json({ code, message, field: null } satisfies Schemas['ErrorReply'], { status });
}
