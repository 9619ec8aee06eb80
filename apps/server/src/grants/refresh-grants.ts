import {
  encodeBase64Url,
  GRANT_FORMAT,
  signDocument,
  type Grant,
  type Signer,
} from '@gatepost/protocol';
import type { ServerContext } from '../core/server-context.ts';
import { runAccountTransaction } from '../core/sessions.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { issueAccess } from './issue-access.ts';

export function refreshGrants(
  context: Pick<ServerContext, 'clock' | 'database' | 'signer'>,
  { session, body }: HandlerRequest<'refreshGrants'>
): HandlerResult<'refreshGrants'> {
  return runAccountTransaction(context, session, (transaction) =>
    issueAccess(context, transaction, session, body.gateIds)
  );
}

export { createGrants } from './issue-access.ts';
export function signGrant(grant: Grant, signer: Signer): string {
  return encodeBase64Url(signDocument(GRANT_FORMAT, grant, signer));
}
