import { z } from 'zod';

const COORDINATE_DECIMAL_COUNT = 5;

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

export const pinSchema = z.object({
  lat: z.number().min(-90).max(90).overwrite(roundCoordinate),
  lng: z.number().min(-180).max(180).overwrite(roundCoordinate),
  accuracyM: z.number().nonnegative().nullable().default(null),
});
export type Pin = z.infer<typeof pinSchema>;
