import swagger from '@fastify/swagger';
import { ErrorResponseSchema } from '@field-reporting/domain/errors';
import { type JsonSchema, toJsonSchema } from '@valibot/to-json-schema';
import type { FastifySchema } from 'fastify';
import * as v from 'valibot';
import type { App } from './validation';

const FILE_SCHEMA = { type: 'string', format: 'binary' };

function convertSchema(schema: unknown): JsonSchema {
  // JSON Schema cannot express `v.check` or `v.transform`.
  const { $schema, ...jsonSchema } = toJsonSchema(schema as v.GenericSchema, {
    target: 'draft-2020-12',
    errorMode: 'ignore',
  });
  return jsonSchema;
}

const ERROR_RESPONSE = {
  description: 'Error',
  content: { 'application/json': { schema: convertSchema(ErrorResponseSchema) } },
};

/** `consumes` or `produces` without a schema means a file. A route that declares no response answers 204. */
function convertRouteSchema(routeSchema: FastifySchema = {}): FastifySchema {
  const converted = { ...routeSchema };
  if (routeSchema.consumes) converted.body = FILE_SCHEMA;
  for (const part of ['params', 'querystring', 'headers', 'body'] as const) {
    if (routeSchema[part]) converted[part] = convertSchema(routeSchema[part]);
  }

  const response: Record<string, object> = { default: ERROR_RESPONSE };
  if (routeSchema.produces) response[200] = { description: 'Success', ...FILE_SCHEMA };
  else if (!routeSchema.response) response[204] = { description: 'Success', type: 'null' };
  for (const [status, schema] of Object.entries(routeSchema.response ?? {})) {
    response[status] = { description: 'Success', ...convertSchema(schema) };
  }
  return { ...converted, response };
}

/** Serves a description of every route that is registered afterwards, from the schemas that validate it. */
export async function registerOpenApi(app: App, publicUrl: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Field Reporting API', version: '1.0.0' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform: ({ schema, url }) => ({ schema: convertRouteSchema(schema), url }),
  });
  app.get('/openapi.json', { schema: { summary: 'Describe this API', response: { 200: v.unknown() } } }, () =>
    app.swagger(),
  );
}
