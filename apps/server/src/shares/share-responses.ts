import { createShareLink, type Share } from '@gatepost/api-schema';
import { isAnyOf, shares, type Transaction } from '@gatepost/db';
import { createApiError } from '../core/errors.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import type { Session } from '../core/sessions.ts';
import { issueAccess } from '../grants/issue-access.ts';
import type { HandlerResult } from '../http/route-handler.ts';
import { findShares } from './share-queries.ts';

interface ShareChange {
  session: Session;
  /** The share that the request names. */
  shareId: string;
  /** Every changed share, including `shareId`. */
  shareIds: string[];
}

async function getChangedShares(
  context: Pick<ServerContext, 'clock'>,
  transaction: Transaction,
  { session, shareId, shareIds }: ShareChange
): Promise<{ share: Share; shares: Share[] }> {
  const changedShares = await findShares(
    transaction,
    session.userId,
    isAnyOf(shares.id, shareIds),
    getCurrentDate(context)
  );
  const share = changedShares.find(({ id }) => id === shareId);
  if (share === undefined) throw createApiError('forbidden');
  return { share, shares: changedShares };
}

export async function createLinkResponse(
  context: Pick<ServerContext, 'clock' | 'configuration'>,
  transaction: Transaction,
  change: ShareChange,
  token: string
): HandlerResult<'createShare'> {
  return {
    ...(await getChangedShares(context, transaction, change)),
    link: createShareLink(context.configuration.publicUrl, token),
  };
}

/** `issueAccess` for the gates of the changed shares, which the caller has locked. */
export async function issueShareResponse(
  context: Pick<ServerContext, 'clock' | 'signer'>,
  transaction: Transaction,
  change: ShareChange
): HandlerResult<'updateShare'> {
  const response = await getChangedShares(context, transaction, change);
  const gateIds = response.shares.map(({ gateId }) => gateId);
  return {
    ...response,
    access: await issueAccess(context, transaction, change.session, gateIds),
  };
}
