import {
  gateNameSchema,
  gateTypeSchema,
  placeNameSchema,
  relayMsSchema,
  type NewGate,
} from '@gatepost/api-schema';
import { z } from 'zod';

/** The `placeId` that selects `placeName` instead of an existing place. */
export const NEW_PLACE_ID = 'new';

export type GateDetails = Omit<NewGate, 'timeZone'>;

export const gateDetailsSchema = z
  .object({
    name: gateNameSchema,
    type: gateTypeSchema,
    relayMs: relayMsSchema,
    placeId: z.string(),
    placeName: z.string().trim(),
  })
  .superRefine(({ placeId, placeName }, context) => {
    if (placeId !== NEW_PLACE_ID) return;
    for (const { message } of placeNameSchema.safeParse(placeName).error
      ?.issues ?? []) {
      context.addIssue({ code: 'custom', path: ['placeName'], message });
    }
  })
  .transform(({ placeId, placeName, ...fields }): GateDetails => ({
    ...fields,
    place: placeId === NEW_PLACE_ID ? { name: placeName } : { id: placeId },
  }));

export type GateDetailsInput = z.input<typeof gateDetailsSchema>;
