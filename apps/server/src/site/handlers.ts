import type { RouteHandlers } from '../http/route-handler.ts';
import { submitDeletionForm } from './delete-account-form.ts';
import { renderEmailStep } from './deletion-pages.ts';
import { getPrivacyPage } from './privacy-page.ts';

export const siteHandlers = {
  getPrivacyPage,
  getDeletionPage: () => renderEmailStep(),
  submitDeletionForm,
} satisfies Partial<RouteHandlers>;
