import type { RouteHandlers } from '../http/route-handler.ts';
import { requestSignInCode } from './request-sign-in-code.ts';
import { verifySignInCode } from './verify-sign-in-code.ts';

export const authHandlers = {
  requestSignInCode,
  verifySignInCode,
} satisfies Partial<RouteHandlers>;
