import type { MonthlyPrice } from '@tapsake/data/billing/schemas';

/** "$3.99", or "$19" for a whole amount. */
export function formatPrice({ amount, currency }: MonthlyPrice): string {
  const value = Number(amount);
  const minimumFractionDigits = Number.isInteger(value) ? 0 : 2;
  return new Intl.NumberFormat('en', { style: 'currency', currency, minimumFractionDigits }).format(
    value,
  );
}

export function formatPriceSuffix({ isTaxAdded }: MonthlyPrice): string {
  return isTaxAdded ? 'a month plus tax' : 'a month';
}
