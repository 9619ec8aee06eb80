import {
  ENCODED_SHARE_LINK_PREFIX,
  SHARE_LINK_PATH,
  type RouteOutput,
} from '@gatepost/api-schema';
import type { ServerContext } from '../core/server-context.ts';

export function getAppleAssociation({
  configuration: { iosAppIds },
}: Pick<ServerContext, 'configuration'>): RouteOutput<'getAppleAssociation'> {
  const detail = {
    appIDs: iosAppIds,
    components: [
      { '/': SHARE_LINK_PATH },
      { '/': `${ENCODED_SHARE_LINK_PREFIX}*` },
    ],
  };
  return { applinks: { details: iosAppIds.length > 0 ? [detail] : [] } };
}

export function getAndroidAssociation({
  configuration: { androidPackage, androidCertificateFingerprints },
}: Pick<ServerContext, 'configuration'>): RouteOutput<'getAndroidAssociation'> {
  if (androidPackage === undefined) return [];
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertificateFingerprints.map(
          (fingerprint) => fingerprint.toUpperCase()
        ),
      },
    },
  ];
}
