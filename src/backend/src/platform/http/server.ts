import { randomUUID } from 'node:crypto'
import formBody from '@fastify/formbody'
import multipart from '@fastify/multipart'
import swagger from '@fastify/swagger'
import { Refusal } from '@musarok/domain/api/errors'
import { PRODUCT_NAME } from '@musarok/domain/brand'
import { LIMITS } from '@musarok/domain/limits'
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify'
import { validatorCompiler } from 'fastify-type-provider-zod'
import helmet from 'helmet'
import type { PlatformSettings } from '../settings'
import { sendRefusal } from './refusals'
import { serializerCompiler } from './schemas'

/** Fastify with our parsers, headers, log line and refusals, and no routes of the product yet. */
export async function createHttpServer(
  settings: PlatformSettings,
  log: FastifyBaseLogger
): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: LIMITS.requestSeconds * 1000,
    connectionTimeout: LIMITS.connectionSilenceSeconds * 1000,
    http: { maxHeaderSize: LIMITS.headerBytes },
    routerOptions: { maxParamLength: LIMITS.tokenLength },
    trustProxy: settings.TRUSTED_PROXIES,
    // A request that arrives on an open connection during shutdown is still answered.
    return503OnClosing: false,
    frameworkErrors: sendRefusal,
  })
  server.setValidatorCompiler(validatorCompiler)
  server.setSerializerCompiler(serializerCompiler)
  server.setErrorHandler(sendRefusal)
  server.setNotFoundHandler((request, reply) =>
    sendRefusal(new Refusal('not_found'), request, reply)
  )

  // The route's pattern and never the address, because paths and queries hold tokens.
  server.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request
    request.log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request'
    )
    done()
  })

  // Upgrading requests would break the sign page over plain HTTP on a local network.
  const secure = helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  })
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id)
    secure(request.raw, reply.raw, () => done())
  })

  await server.register(formBody)
  await server.register(multipart, {
    limits: { files: 1, fields: LIMITS.formFields, fieldSize: LIMITS.formFieldBytes },
  })
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: `${PRODUCT_NAME.en} API`, version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  })
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger())
  return server
}
