import type { RouteHandlers } from '../http/route-handler.ts';
import { exportEvents } from './export-events.ts';
import { listEvents, listPeople } from './list-events.ts';
import { uploadEvents } from './upload-events.ts';

export const eventHandlers = {
  exportEvents,
  listEvents,
  listPeople,
  uploadEvents,
} satisfies Partial<RouteHandlers>;
