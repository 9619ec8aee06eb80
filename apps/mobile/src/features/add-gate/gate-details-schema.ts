import {
  gateNameSchema,
  gateTypeSchema,
  motorInputSchema,
  relayMsSchema,
  timeZoneSchema,
  travelTimeMsSchema,
  type NewGate,
} from '@gatepost/api-schema';
import type { ClientState } from '@gatepost/client';
import { z } from 'zod';
import {
  findGateNameError,
  unreservedPlaceNameSchema,
} from '../../messages/name-conflicts.ts';

const fieldsSchema = z.object({
  name: gateNameSchema,
  /** An id that is not in `places`, such as a deleted one, selects `placeName`. */
  placeId: z.string(),
  placeName: z.string().trim(),
  timeZone: timeZoneSchema,
  type: gateTypeSchema,
  motorInput: motorInputSchema,
  travelTimeMs: travelTimeMsSchema,
  relayMs: relayMsSchema,
  shouldKeepShares: z.boolean(),
});

export type GateDetails = z.input<typeof fieldsSchema>;

export function createGateDetailsSchema(
  { gates, places }: Pick<ClientState, 'gates' | 'places'>,
  controllerId: string
): z.ZodType<NewGate, GateDetails> {
  const namesByPlaceId = new Map(places.map(({ id, name }) => [id, name]));
  return fieldsSchema
    .superRefine(({ name, placeId, placeName }, context) => {
      const errors = {
        name: findGateNameError(gates, {
          controllerId,
          name,
          placeName: namesByPlaceId.get(placeId) ?? placeName,
        }),
        placeName: namesByPlaceId.has(placeId)
          ? null
          : unreservedPlaceNameSchema.safeParse(placeName).error?.issues[0]
              ?.message,
      };
      for (const [field, message] of Object.entries(errors)) {
        if (message)
          context.addIssue({ code: 'custom', path: [field], message });
      }
    })
    .transform(({ placeId, placeName, ...fields }) => ({
      ...fields,
      place: namesByPlaceId.has(placeId)
        ? { id: placeId }
        : { name: placeName },
    }));
}
