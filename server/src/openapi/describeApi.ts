import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { RECORD_SCHEMAS } from '@reef/core/records/kinds';
import { changeSchema } from '@reef/core/sync/protocol';
import { version } from '../../../package.json';
import type { Context } from '../app/context';
import { createApi } from '../http/createApi';
import { errorReplySchema } from '../http/errors';

function component([name, schema]: [string, z.ZodType]) {
  const { $schema, ...json } = z.toJSONSchema(schema, { io: 'input' });
  return [name, json];
}

const ERROR_REPLY = {
  description: 'A refusal or a failure',
  content: {
    'application/json': { schema: { $ref: '#/components/schemas/Error' } },
  },
};

const transform: SwaggerTransform = (route) => {
  const { url, schema } = jsonSchemaTransform(
    route as Parameters<typeof jsonSchemaTransform>[0],
  );
  const security = route.route.config?.public ? { security: [] } : {};
  return {
    url,
    schema: { ...schema, ...security, tags: [url.split('/')[1]!] },
  };
};

/** The OpenAPI document for every route that the subjects register. */
export async function describeApi(context: Context) {
  const schemas = {
    Error: errorReplySchema,
    Change: changeSchema,
    ...RECORD_SCHEMAS,
  };
  const api = await createApi(context, (bare) =>
    bare.register(swagger, {
      transform,
      openapi: {
        openapi: '3.1.0',
        info: { title: 'Reef Aquarium Manager', version },
        security: [{ accessToken: [] }],
        components: {
          securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
          responses: { Error: ERROR_REPLY },
          schemas: Object.fromEntries(Object.entries(schemas).map(component)),
        },
      },
    }),
  );
  await api.ready();
  const document = api.swagger();
  await api.close();
  for (const path of Object.values(document.paths ?? {})) {
    for (const operation of Object.values<{ responses: object }>(path)) {
      Object.assign(operation.responses, {
        default: { $ref: '#/components/responses/Error' },
      });
    }
  }
  // Zod spells out a long pattern beside each format that already says it.
  return JSON.parse(
    JSON.stringify(document),
    function (this: { format?: string }, key, value: unknown) {
      return key === 'pattern' && this.format ? undefined : value;
    },
  ) as typeof document;
}
