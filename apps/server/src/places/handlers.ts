import type { RouteHandlers } from '../http/route-handler.ts';
import {
  createPlace,
  deletePlace,
  listPlaces,
  renamePlace,
  reorderPlaces,
} from './places.ts';

export const placeHandlers = {
  listPlaces,
  createPlace,
  renamePlace,
  reorderPlaces,
  deletePlace,
} satisfies Partial<RouteHandlers>;
