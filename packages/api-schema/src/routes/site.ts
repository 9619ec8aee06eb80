import { z } from 'zod';
import type { RouteDefinition } from '../route-definition.ts';
import { SHARE_LINK_PATH } from '../share-link.ts';

const jsonObjectSchema = z.record(z.string(), z.unknown());

export const siteRoutes = {
  checkHealth: {
    summary: 'Check that the process is running (also answers HEAD)',
    method: 'get',
    path: '/health',
    auth: 'none',
    status: 204,
  },
  checkReadiness: {
    summary: 'Check that this instance can serve requests',
    method: 'get',
    path: '/ready',
    auth: 'none',
    status: 204,
  },
  getOpenApiDocument: {
    summary: 'Get this document',
    method: 'get',
    path: '/openapi.json',
    auth: 'none',
    status: 200,
    response: jsonObjectSchema,
  },
  getLandingPage: {
    summary: 'Get the page that a share link shows without the app',
    method: 'get',
    path: SHARE_LINK_PATH,
    auth: 'none',
    status: 200,
    response: z.string(),
    contentType: 'text/html',
  },
  getAppleAssociation: {
    summary: 'Get the iOS universal link association',
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    auth: 'none',
    status: 200,
    response: jsonObjectSchema,
  },
  getAndroidAssociation: {
    summary: 'Get the Android App Links association',
    method: 'get',
    path: '/.well-known/assetlinks.json',
    auth: 'none',
    status: 200,
    response: z.array(jsonObjectSchema),
  },
} as const satisfies Record<string, RouteDefinition>;
