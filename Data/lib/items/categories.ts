/** The categories that the app offers. An imported item may have any other text. */
export const ITEM_CATEGORIES = [
  'Keys',
  'Wallet',
  'Bag',
  'Luggage',
  'Electronics',
  'Camera',
  'Bike',
  'Pet',
  'Clothing',
  'Book',
  'Instrument',
  'Tool',
  'Equipment',
  'Other',
] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];
