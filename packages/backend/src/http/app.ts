import Fastify, { type FastifyServerOptions } from "fastify";
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";

import { sendError } from "./errors.ts";

/** Fastify with the contracts' validation and the one error shape, and no routes yet. */
export function createApp(options: FastifyServerOptions = {}) {
  const app = Fastify({
    ...options,
    frameworkErrors: sendError,
    // The router would answer a long id with a 404; the contract's own limit names the parameter.
    routerOptions: { maxParamLength: Number.MAX_SAFE_INTEGER, ignoreTrailingSlash: true },
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  return app;
}

export type App = ReturnType<typeof createApp>;
