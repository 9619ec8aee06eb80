import { z } from 'zod';
import { accessResponseSchema } from '../access.ts';
import {
  deviceNameSchema,
  displayNameSchema,
  emailSchema,
} from '../form-fields.ts';
import { signInCodeSchema } from '../mailed-codes.ts';
import type { RouteDefinition } from '../route-definition.ts';
import {
  idParamsSchema,
  publicKeySchema,
  timestampSchema,
  uuidSchema,
} from '../wire-fields.ts';

export const userSchema = z.object({
  id: uuidSchema,
  email: z.string(),
  displayName: z.string(),
  needsDisplayName: z
    .boolean()
    .describe('True until the user has chosen a display name.'),
  wantsExpiryReminder: z
    .boolean()
    .default(true)
    .describe('Whether an e-mail warns a day before offline access expires.'),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

const deviceSchema = z.object({
  id: uuidSchema,
  userId: uuidSchema,
  publicKey: publicKeySchema,
  name: z.string(),
  createdAt: timestampSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const accountRoutes = {
  requestSignInCode: {
    summary: 'Send a 6-digit and a long sign-in code by e-mail',
    method: 'post',
    path: '/auth/code',
    auth: 'none',
    body: z.object({ email: emailSchema }),
    status: 204,
  },
  verifySignInCode: {
    summary: 'Exchange a sign-in code for a session and register the device',
    method: 'post',
    path: '/auth/verify',
    auth: 'none',
    body: z.object({
      email: emailSchema,
      code: signInCodeSchema.describe('The 6-digit code or the long code.'),
      devicePublicKey: publicKeySchema,
      deviceName: deviceNameSchema,
    }),
    status: 200,
    response: z.object({
      sessionToken: z.string(),
      user: userSchema,
      device: deviceSchema,
    }),
  },
  endSession: {
    summary: "Sign out: revoke the caller's device, session and grants",
    method: 'post',
    path: '/auth/sign-out',
    auth: 'session',
    status: 204,
  },
  getAccount: {
    summary: "Get the caller's account",
    method: 'get',
    path: '/account',
    auth: 'session',
    status: 200,
    response: z.object({ user: userSchema }),
  },
  updateAccount: {
    summary: 'Set the display name or the expiry reminder',
    method: 'patch',
    path: '/account',
    auth: 'session',
    body: z
      .object({
        displayName: displayNameSchema,
        wantsExpiryReminder: z.boolean(),
      })
      .partial()
      .refine(
        (body) => Object.keys(body).length > 0,
        'must have displayName or wantsExpiryReminder'
      ),
    status: 200,
    response: z.object({ user: userSchema }),
  },
  deleteAccount: {
    summary: 'Delete the account, its gates and its personal data',
    method: 'delete',
    path: '/account',
    auth: 'session',
    status: 204,
  },
  listDevices: {
    summary: 'List the signed-in devices, newest first',
    method: 'get',
    path: '/devices',
    auth: 'session',
    status: 200,
    response: z.object({ devices: z.array(deviceSchema) }),
  },
  revokeDevice: {
    summary: 'Sign out one device of the account and revoke its grants',
    method: 'delete',
    path: '/devices/:id',
    auth: 'session',
    params: idParamsSchema,
    status: 200,
    response: accessResponseSchema,
  },
} as const satisfies Record<string, RouteDefinition>;
