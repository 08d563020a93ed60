import type { Route } from '@musarok/domain/api/route'
import { refusalSchema } from '@musarok/domain/api/schemas'
import type { FastifySchema, FastifySerializerCompiler } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { z } from 'zod'

/** What Fastify validates and serialises with. */
export function schemaOf(route: Route): FastifySchema {
  return {
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { ...(route.response && { 200: route.response }), '4xx': refusalSchema },
  }
}

/** Checks an answer, and drops every key that its schema does not name. */
export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined
  return (answer) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer))
}

function successOf({ response, produces }: Route): object {
  if (response) return { 200: response }
  if (!produces) return { 204: z.null().describe('Done') }
  return { 200: { description: 'A file', content: { [produces]: { schema: z.file() } } } }
}

/** Gives OpenAPI the uploads and files too, which are streamed and never pass through a schema. */
export function documentationOf(route: Route): typeof jsonSchemaTransform {
  const schema = {
    ...schemaOf(route),
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ session: [] }],
    ...(route.form && {
      consumes: ['multipart/form-data'],
      body: route.form.extend({ file: z.file() }),
    }),
    response: { ...successOf(route), '4xx': refusalSchema },
  }
  return (document) => jsonSchemaTransform({ ...document, schema })
}
