import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../../package.json';

const refusal = z
  .object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
  })
  .describe('A refusal, with a message for the user');

/** Describes every route that is registered after it, from its schemas. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Barbershop', version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: (input) =>
      jsonSchemaTransform({
        ...input,
        schema: {
          ...input.schema,
          security: input.route.config?.public ? [] : [{ bearer: [] }],
          response: { ...(input.schema?.response as object), '4xx': refusal },
        },
      }),
  });

  app.get(
    '/openapi.json',
    { config: { public: true }, schema: { hide: true } },
    () => app.swagger(),
  );
}
