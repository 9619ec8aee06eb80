import {
  errorResponseSchema,
  IDEMPOTENCY_KEY_HEADER,
  idempotencyKeySchema,
  ROUTE_NAMES,
  ROUTES,
  type RouteDefinition,
} from '@gatepost/api-schema';
import { z } from 'zod';

const API_VERSION = '1.1.0';

const mutationHeadersSchema = z.object({
  [IDEMPOTENCY_KEY_HEADER]: idempotencyKeySchema
    .optional()
    .describe('Repeat it with a request whose response was lost.'),
});

function convertSchema(
  schema: z.ZodType,
  io: 'input' | 'output'
): z.core.JSONSchema.BaseSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return jsonSchema;
}

function describeContent(
  schema: z.ZodType,
  io: 'input' | 'output',
  mediaType = 'application/json'
): object {
  return { [mediaType]: { schema: convertSchema(schema, io) } };
}

function describeParameters(
  location: 'path' | 'query' | 'header',
  objectSchema: z.ZodObject | undefined
): object[] {
  if (objectSchema === undefined) return [];
  const { properties = {}, required = [] } = convertSchema(
    objectSchema,
    'input'
  );
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function describeOperation(
  operationId: string,
  route: RouteDefinition
): object {
  const { body, response, contentType } = route;
  return {
    operationId,
    summary: route.summary,
    security: route.auth === 'session' ? [{ session: [] }] : [],
    parameters: [
      ...describeParameters('path', route.params),
      ...describeParameters('query', route.query),
      ...(route.method === 'get'
        ? []
        : describeParameters('header', mutationHeadersSchema)),
    ],
    requestBody: body && {
      required: true,
      content: describeContent(body, 'input'),
    },
    responses: {
      [route.status]: {
        description: 'Success',
        content: response && describeContent(response, 'output', contentType),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

function createOpenApiDocument(): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const name of ROUTE_NAMES) {
    const route = ROUTES[name];
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    (paths[path] ??= {})[route.method] = describeOperation(name, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Gatepost API', version: API_VERSION },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'A refusal or a failure',
          content: describeContent(errorResponseSchema, 'output'),
        },
      },
    },
  };
}

let cachedDocument: Record<string, unknown> | undefined;

export function getOpenApiDocument(): Record<string, unknown> {
  return (cachedDocument ??= createOpenApiDocument());
}
