import { ROUTE_NAMES } from '@gatepost/api-schema';
import { expect, test } from '@jest/globals';
import { getOpenApiDocument } from './openapi.ts';

const { paths } = getOpenApiDocument();

test('describes every route once', () => {
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    ROUTE_NAMES.toSorted()
  );
});

test('takes parameters, bodies and security from the route table', () => {
  const listEvents = paths['/gates/{id}/events'].get;
  expect(listEvents.security).toEqual([{ session: [] }]);
  expect(listEvents.parameters.slice(0, 2)).toMatchObject([
    { name: 'id', in: 'path', required: true },
    { name: 'userId', in: 'query', required: false },
  ]);
  expect(
    paths['/gates/{id}/shares'].post.requestBody.content['application/json']
      .schema
  ).toMatchObject({
    required: ['label', 'role'],
    properties: {
      label: { maxLength: 40 },
      role: { enum: ['family', 'staff', 'guest'] },
    },
  });
  expect(paths['/auth/code'].post.security).toEqual([]);
});
