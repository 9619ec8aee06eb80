import { z } from 'zod';
import type { RouteDefinition } from '../route-definition.ts';
import { ENCODED_SHARE_LINK_PREFIX, SHARE_LINK_PATH } from '../share-link.ts';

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
  getEncodedLinkPage: {
    summary: 'Get the same page for a link whose "#" was percent-encoded',
    method: 'get',
    path: `${ENCODED_SHARE_LINK_PREFIX}:token`,
    auth: 'none',
    params: z.object({ token: z.string() }),
    status: 200,
    response: z.string(),
    contentType: 'text/html',
  },
  getLandingScript: {
    summary: "Get the script of that page's Copy link button",
    method: 'get',
    path: '/landing-page.js',
    auth: 'none',
    status: 200,
    response: z.string(),
    contentType: 'text/javascript',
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
