import type { RouteHandlers } from '../http/route-handler.ts';
import {
  getAndroidAssociation,
  getAppleAssociation,
} from './association-files.ts';
import { getLandingPage } from './landing-page.ts';

export const linkHandlers = {
  getAndroidAssociation,
  getAppleAssociation,
  getLandingPage,
} satisfies Partial<RouteHandlers>;
