import { z } from 'zod';
import type { RouteDefinition } from '../route-definition.ts';

const PAGE = {
  auth: 'none',
  status: 200,
  response: z.string(),
  contentType: 'text/html',
} as const;

export const legalPageRoutes = {
  getPrivacyPage: {
    ...PAGE,
    summary: 'Get the privacy policy',
    method: 'get',
    path: '/privacy',
  },
  getDeletionPage: {
    ...PAGE,
    summary: 'Get the page that deletes an account without the app',
    method: 'get',
    path: '/delete-account',
  },
  submitDeletionForm: {
    ...PAGE,
    summary: 'Mail a deletion code or, given that code, delete the account',
    method: 'post',
    path: '/delete-account',
    bodyType: 'form',
    // The handler validates both, so that it can show an error beside its field.
    body: z.object({ email: z.string(), code: z.string().optional() }),
  },
} as const satisfies Record<string, RouteDefinition>;
