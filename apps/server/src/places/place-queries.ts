import type { Place } from '@gatepost/api-schema';
import { gates, places, type Executor, type Transaction } from '@gatepost/db';
import { and, count, eq, sql } from 'drizzle-orm';
import { createApiError } from '../core/errors.ts';

export function findPlaces(
  executor: Executor,
  ownerId: string,
  placeId?: string
): Promise<Place[]> {
  return executor
    .select({
      id: places.id,
      name: places.name,
      sortOrder: places.sortOrder,
      gateCount: count(gates.id),
    })
    .from(places)
    .leftJoin(
      gates,
      and(eq(gates.ownerId, ownerId), eq(gates.placeId, places.id))
    )
    .where(
      and(
        eq(places.ownerId, ownerId),
        placeId === undefined ? undefined : eq(places.id, placeId)
      )
    )
    .groupBy(places.id)
    .orderBy(places.sortOrder);
}

export async function getOwnedPlace(
  executor: Executor,
  ownerId: string,
  placeId: string
): Promise<Place> {
  const [place] = await findPlaces(executor, ownerId, placeId);
  if (place === undefined) {
    throw createApiError('not_found', {
      message: 'This place no longer exists.',
    });
  }
  return place;
}

/** Letter case is ignored, as in the unique index on names. */
export async function findPlaceIdByName(
  executor: Executor,
  ownerId: string,
  name: string
): Promise<string | undefined> {
  const [place] = await executor
    .select({ id: places.id })
    .from(places)
    .where(
      and(
        eq(places.ownerId, ownerId),
        sql`lower(${places.name}) = lower(${name})`
      )
    );
  return place?.id;
}

/** Appends a place and returns its id. The caller holds the account's lock. */
export async function insertPlace(
  transaction: Transaction,
  ownerId: string,
  name: string,
  id: string = crypto.randomUUID()
): Promise<string> {
  const sortOrder = sql`(select coalesce(max(${places.sortOrder}) + 1, 0) from ${places} where ${places.ownerId} = ${ownerId})`;
  await transaction.insert(places).values({ id, ownerId, name, sortOrder });
  return id;
}
