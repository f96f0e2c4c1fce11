import { type FastifyReply, type FastifyRequest, LogController } from "fastify";

/**
 * One line a request, naming only the route's pattern. A URL holds a position, a stop or searched text,
 * so every line in which Fastify would print one is replaced.
 */
export class PrivateRequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const ms = Math.round(reply.elapsedTime * 10) / 10;
    request.log.info({ route: request.routeOptions.url, status: reply.statusCode, ms }, "request");
  }

  override replyAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, "replied twice");
  }

  override headersAlreadySent(error: unknown, request: FastifyRequest): void {
    this.replyAlreadySent(error, request);
  }
}
