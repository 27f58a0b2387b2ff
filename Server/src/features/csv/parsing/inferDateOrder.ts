import type { AmbiguousDate, DateOrder } from '@tapsake/data/csv/schemas';

import { visitInBatches } from '../batches.ts';
import { DATE_FIELDS } from '../itemValues.ts';
import type { MappedRecord } from './mapRecord.ts';
import type { DateParser } from './parseDate.ts';

interface DateOrderInference {
  /** Null when no date proves an order, or when dates prove both. */
  inferredOrder: DateOrder | null;
  /** The first cell whose date depends on the order. */
  ambiguousDate: AmbiguousDate | null;
}

/** Infers the file's date order from dates such as 25/12/2025, which only one order can read. */
export async function inferDateOrder(
  records: MappedRecord[],
  parseDate: DateParser,
): Promise<DateOrderInference> {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | null = null;

  await visitInBatches(records, ({ rowNumber, cells }) => {
    for (const field of DATE_FIELDS) {
      const text = cells[field];
      if (text === undefined) continue;
      const { dayFirst, monthFirst } = parseDate(text);
      if (dayFirst === monthFirst) continue;
      if (dayFirst && monthFirst) ambiguousDate ??= { rowNumber, text, dayFirst, monthFirst };
      else provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
    }
  });

  const [provenOrder = null] = provenOrders;
  return { inferredOrder: provenOrders.size === 1 ? provenOrder : null, ambiguousDate };
}
