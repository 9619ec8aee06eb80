import { isDeepStrictEqual } from 'node:util';
import { newShareSchema, type ShareChanges } from '@gatepost/api-schema';
import { isAnyOf, shares, type ShareRow, type Transaction } from '@gatepost/db';
import { createApiError } from '../core/errors.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { runAccountTransaction } from '../core/sessions.ts';
import { describeIssue } from '../http/parse-request.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { issuePolicies, lockControllers } from '../policies/issue-policies.ts';
import { narrowGrants } from '../policies/revoke-grants.ts';
import { serializeShareLimits } from '../share-state/serialize-share.ts';
import {
  computeLinkDeadline,
  getShareStatus,
  isShareEditable,
} from '../share-state/share-status.ts';
import {
  checkAllowsOpening,
  checkEndInFuture,
  checkShareCount,
  parseShareLimits,
} from './check-limits.ts';
import { isNarrowing } from './narrowing.ts';
import { publishShareChanges } from './publish-share-changes.ts';
import {
  findShareDetails,
  findSharesOfPeople,
  getOwnedShare,
  hasSameLink,
  writeShares,
} from './share-queries.ts';
import { issueShareResponse } from './share-responses.ts';

/** Selects, per gate, the share of the same link, or else the person's newest. */
async function selectAdditionalShares(
  transaction: Transaction,
  ownerId: string,
  share: ShareRow,
  gateIds: string[],
  now: Date
): Promise<ShareRow[]> {
  const otherGateIds = new Set(gateIds.filter((id) => id !== share.gateId));
  if (otherGateIds.size === 0) return [];
  const sharesByGateId = Map.groupBy(
    (await findSharesOfPeople(transaction, ownerId, [share], now)).map(
      (details) => details.share
    ),
    ({ gateId }) => gateId
  );
  return [...otherGateIds].map((gateId) => {
    const candidates = sharesByGateId.get(gateId) ?? [];
    const selected =
      candidates.find((other) => hasSameLink(share, other)) ?? candidates[0];
    if (selected === undefined) {
      throw createApiError('share_not_editable', {
        message: 'This person no longer has a share of one of the other gates.',
      });
    }
    return selected;
  });
}

/** Returns `share` with `changes`, which must satisfy the rules of a new share. */
function applyChanges(
  share: ShareRow,
  changes: Omit<ShareChanges, 'additionalGateIds'>,
  timeZone: string,
  now: Date
): ShareRow {
  const { data, error } = newShareSchema.safeParse({
    label: share.label,
    ...serializeShareLimits(share),
    ...changes,
  });
  if (error) {
    throw createApiError('invalid_request', {
      message: describeIssue(error, 'body'),
    });
  }
  const updated = { ...share, ...parseShareLimits(data), label: data.label };
  if (
    isDeepStrictEqual(
      serializeShareLimits(updated),
      serializeShareLimits(share)
    )
  ) {
    return updated;
  }

  updated.limitsChangedAt = now;
  if (!isDeepStrictEqual(updated.endsAt, share.endsAt)) {
    checkEndInFuture(updated, now);
    if (share.recipientId === null) {
      const linkCreatedAt = share.linkReplacedAt ?? share.createdAt;
      updated.linkExpiresAt = computeLinkDeadline(
        updated.endsAt,
        linkCreatedAt
      );
    } else {
      updated.status = 'active';
    }
  }
  checkAllowsOpening(updated, timeZone);
  return updated;
}

export function updateShare(
  context: Pick<ServerContext, 'clock' | 'database' | 'signer'>,
  { session, params: { id: shareId }, body }: HandlerRequest<'updateShare'>
): HandlerResult<'updateShare'> {
  const { userId } = session;
  const { additionalGateIds = [], ...changes } = body;
  return runAccountTransaction(context, session, async (transaction) => {
    const now = getCurrentDate(context);
    const share = await getOwnedShare(transaction, userId, shareId);
    const targets = [
      share,
      ...(await selectAdditionalShares(
        transaction,
        userId,
        share,
        additionalGateIds,
        now
      )),
    ];
    const shareIds = targets.map(({ id }) => id);
    const gateIds = targets.map(({ gateId }) => gateId);
    await lockControllers(transaction, gateIds);

    const detailsList = await findShareDetails(
      transaction,
      userId,
      isAnyOf(shares.id, shareIds),
      now
    );
    const edits = detailsList.map((details) => {
      if (!isShareEditable(details, now))
        throw createApiError('share_not_editable');
      const updated = applyChanges(
        details.share,
        changes,
        details.timeZone,
        now
      );
      return {
        updated,
        isReactivated:
          getShareStatus(details.share, now) !== getShareStatus(updated, now),
        isNarrowed: isNarrowing(
          details.share,
          updated,
          details.grantsExpireAt,
          now
        ),
      };
    });
    await checkShareCount(
      transaction,
      edits
        .filter(({ isReactivated }) => isReactivated)
        .map(({ updated }) => updated),
      now
    );
    const updatedShares = edits.map(({ updated }) => updated);
    await writeShares(transaction, updatedShares);
    await publishShareChanges(transaction, userId, updatedShares);

    const narrowedIds = edits
      .filter(({ isNarrowed }) => isNarrowed)
      .map(({ updated }) => updated.id);
    await issuePolicies(
      context,
      transaction,
      await narrowGrants(transaction, narrowedIds, now)
    );
    const change = { session, shareId, shareIds };
    return issueShareResponse(context, transaction, change);
  });
}
