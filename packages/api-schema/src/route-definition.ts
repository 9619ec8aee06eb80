import type { z } from 'zod';

export interface RouteDefinition {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express path; `:name` segments are the keys of `params`. */
  path: string;
  auth: 'none' | 'session';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The status of a successful response. */
  status: 200 | 201 | 204;
  /** Absent for status 204. */
  response?: z.ZodType;
  /** The media type of the response, if it is not JSON. */
  contentType?: 'text/html';
}
