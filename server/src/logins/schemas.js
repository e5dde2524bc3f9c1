import { arrayOf, described, integer, number, object, string, Time } from '../http/schemas.js';

export const LastSessions = described(
  arrayOf(
    object({
      functionId: string,
      startedAt: Time,
      targetSets: integer,
      targetReps: integer,
      restS: integer,
      loadKg: described(number, 'Of the last set'),
      totalSets: integer,
      totalReps: integer,
      avgRangeCm: number,
      totalWorkJ: number,
    }),
  ),
  'The user’s last session on each of the machine’s functions',
);
