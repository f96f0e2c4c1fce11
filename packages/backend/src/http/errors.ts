import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { sendJson } from "./sendJson.ts";

/** A refusal that the caller can act on. Thrown from a route, it becomes `{error: {code, message}}`. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export function badInput(parameter: string, reason: string): HttpError {
  return new HttpError(400, "bad_input", `${parameter}: ${reason}`);
}

export function notFound(message: string): HttpError {
  return new HttpError(404, "not_found", message);
}

function asHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  const [issue] = error.validation ?? [];
  if (issue) return badInput(issue.instancePath.slice(1), issue.message ?? "Invalid input");
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(error.statusCode, "bad_request", error.message);
  }
  request.log.error({ err: error, route: request.routeOptions.url }, "request failed");
  return new HttpError(500, "internal", "The proxy failed to answer");
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = asHttpError(error, request);
  sendJson(reply.code(statusCode), { error: { code, message } }, "live");
}
