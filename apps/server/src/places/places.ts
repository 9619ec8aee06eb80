import { MAX_PLACES_PER_ACCOUNT } from '@gatepost/api-schema';
import { places, type Transaction } from '@gatepost/db';
import { eq, sql } from 'drizzle-orm';
import { runAccountTransaction, type Session } from '../core/sessions.ts';
import { deriveUuid } from '../core/derive-uuid.ts';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import type { ServerContext } from '../core/server-context.ts';
import {
  findPlaceIdByName,
  findPlaces,
  getOwnedPlace,
  insertPlace,
} from './place-queries.ts';

type PlaceDependencies = Pick<ServerContext, 'database'>;

/** Applies a change under the account's lock and notifies the account's phones. */
function changePlaces<T>(
  context: PlaceDependencies,
  session: Session,
  applyChange: (transaction: Transaction, ownerId: string) => Promise<T>
): Promise<T> {
  const { userId } = session;
  return runAccountTransaction(context, session, async (transaction) => {
    const result = await applyChange(transaction, userId);
    await publishPushMessages(transaction, [
      { userId, message: { type: 'gates_changed' } },
    ]);
    return result;
  });
}

export async function checkPlaceLimit(
  transaction: Transaction,
  ownerId: string
): Promise<void> {
  const isOwned = eq(places.ownerId, ownerId);
  if ((await transaction.$count(places, isOwned)) >= MAX_PLACES_PER_ACCOUNT) {
    throw createApiError('limit_reached', {
      message: `You can have up to ${MAX_PLACES_PER_ACCOUNT} places.`,
    });
  }
}

export async function listPlaces(
  { database }: PlaceDependencies,
  { session }: HandlerRequest<'listPlaces'>
): HandlerResult<'listPlaces'> {
  return { places: await findPlaces(database, session.userId) };
}

export function createPlace(
  context: PlaceDependencies,
  { session, body, idempotencyKey }: HandlerRequest<'createPlace'>
): HandlerResult<'createPlace'> {
  return changePlaces(context, session, async (transaction, ownerId) => {
    const placeId = deriveUuid(ownerId, idempotencyKey);
    const [existingPlace] = await findPlaces(transaction, ownerId, placeId);
    if (existingPlace) return { place: existingPlace };

    if (await findPlaceIdByName(transaction, ownerId, body.name)) {
      throw createApiError('place_name_taken');
    }
    await checkPlaceLimit(transaction, ownerId);
    await insertPlace(transaction, ownerId, body.name, placeId);
    return { place: await getOwnedPlace(transaction, ownerId, placeId) };
  });
}

export function renamePlace(
  context: PlaceDependencies,
  { session, params, body: { name } }: HandlerRequest<'renamePlace'>
): HandlerResult<'renamePlace'> {
  return changePlaces(context, session, async (transaction, ownerId) => {
    const place = await getOwnedPlace(transaction, ownerId, params.id);
    const existingId = await findPlaceIdByName(transaction, ownerId, name);
    if (existingId !== undefined && existingId !== place.id) {
      throw createApiError('place_name_taken');
    }
    await transaction
      .update(places)
      .set({ name })
      .where(eq(places.id, place.id));
    return { place: { ...place, name } };
  });
}

/** Tolerates a stale list: another phone may have added or deleted a place. */
export function reorderPlaces(
  context: PlaceDependencies,
  { session, body }: HandlerRequest<'reorderPlaces'>
): HandlerResult<'reorderPlaces'> {
  return changePlaces(context, session, async (transaction, ownerId) => {
    const ownedPlaces = await findPlaces(transaction, ownerId);
    const ownedIds = new Set(ownedPlaces.map(({ id }) => id));
    const listedIds = body.placeIds.filter((id) => ownedIds.has(id));
    const orderedIds = sql.param([...new Set([...listedIds, ...ownedIds])]);
    await transaction
      .update(places)
      .set({
        sortOrder: sql`array_position(${orderedIds}::uuid[], ${places.id}) - 1`,
      })
      .where(eq(places.ownerId, ownerId));
    return { places: await findPlaces(transaction, ownerId) };
  });
}

export function deletePlace(
  context: PlaceDependencies,
  { session, params }: HandlerRequest<'deletePlace'>
): HandlerResult<'deletePlace'> {
  return changePlaces(context, session, async (transaction, ownerId) => {
    const isThisPlace = eq(places.id, params.id);
    // A repeated request succeeds.
    if ((await transaction.$count(places, isThisPlace)) === 0) return;
    const place = await getOwnedPlace(transaction, ownerId, params.id);
    if (place.gateCount > 0) throw createApiError('place_not_empty');
    await transaction.delete(places).where(isThisPlace);
  });
}
