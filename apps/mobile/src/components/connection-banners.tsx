import type { ReactElement } from 'react';
import { useConnectionBanner } from './connection-banner.tsx';

export function ConnectionBanners(): ReactElement | null {
  return useConnectionBanner([]);
}
