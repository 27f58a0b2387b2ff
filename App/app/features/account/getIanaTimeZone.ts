import { timeZoneSchema } from '@tapsake/data/fields';

import { getLocalTimeZone } from '@app/utils/formatDates';

/** Undefined on a phone that is set to a fixed offset, such as GMT+05:30. */
export function getIanaTimeZone(): string | undefined {
  return timeZoneSchema.safeParse(getLocalTimeZone()).data;
}
