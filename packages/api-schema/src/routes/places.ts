import { z } from 'zod';
import { placeNameSchema } from '../form-fields.ts';
import { MAX_PLACES_PER_ACCOUNT } from '../limits.ts';
import type { RouteDefinition } from '../route-definition.ts';
import { idParamsSchema, uuidSchema } from '../wire-fields.ts';

export const placeSchema = z.object({
  id: uuidSchema,
  name: z.string(),
  sortOrder: z.int(),
  gateCount: z.int(),
});
export type Place = z.infer<typeof placeSchema>;

const placeBodySchema = z.object({ name: placeNameSchema });
const placeResponseSchema = z.object({ place: placeSchema });
const placeListSchema = z.object({ places: z.array(placeSchema) });

export const placeRoutes = {
  listPlaces: {
    summary: "List the caller's places by sortOrder",
    method: 'get',
    path: '/places',
    auth: 'session',
    status: 200,
    response: placeListSchema,
  },
  createPlace: {
    summary: 'Create a place after the existing ones',
    method: 'post',
    path: '/places',
    auth: 'session',
    body: placeBodySchema,
    status: 201,
    response: placeResponseSchema,
  },
  reorderPlaces: {
    summary: 'Reorder places; those missing from placeIds follow in order',
    method: 'put',
    path: '/places/order',
    auth: 'session',
    body: z.object({
      placeIds: z.array(uuidSchema).max(MAX_PLACES_PER_ACCOUNT),
    }),
    status: 200,
    response: placeListSchema,
  },
  renamePlace: {
    summary: 'Rename a place',
    method: 'patch',
    path: '/places/:id',
    auth: 'session',
    params: idParamsSchema,
    body: placeBodySchema,
    status: 200,
    response: placeResponseSchema,
  },
  deletePlace: {
    summary: 'Delete a place that has no gates',
    method: 'delete',
    path: '/places/:id',
    auth: 'session',
    params: idParamsSchema,
    status: 204,
  },
} as const satisfies Record<string, RouteDefinition>;
