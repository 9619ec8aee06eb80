import type { RouteHandlers } from '../http/route-handler.ts';
import {
  getAndroidAssociation,
  getAppleAssociation,
} from './association-files.ts';
import { getLandingPage, getLandingScript } from './landing-page.ts';

export const linkHandlers = {
  getAndroidAssociation,
  getAppleAssociation,
  getEncodedLinkPage: getLandingPage,
  getLandingPage,
  getLandingScript,
} satisfies Partial<RouteHandlers>;
