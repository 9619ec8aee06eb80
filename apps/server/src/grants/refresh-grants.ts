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
