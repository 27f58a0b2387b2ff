import { hasErrorCode } from '@app/api/ApiError';

export type UpgradeReason =
  'tagLimit' | 'transferAtTagLimit' | 'planLapsed' | 'lendingTools' | 'organizations';

/** Null for an error that a plan change does not resolve. */
export function getUpgradeReason(error: unknown): UpgradeReason | null {
  if (hasErrorCode(error, 'TAG_LIMIT_REACHED')) return 'tagLimit';
  if (hasErrorCode(error, 'PLAN_LAPSED')) return 'planLapsed';
  return null;
}
