import { AUDIT_OPERATION_KINDS } from '@app/features/audits/operationKinds';
import { holderChangeKind } from '@app/features/checkouts/holderChanges';

import type { OperationKind } from './queue/OperationKind';
import { scanKind } from './scanKind';

export const OPERATION_KINDS: OperationKind[] = [
  scanKind,
  holderChangeKind,
  ...AUDIT_OPERATION_KINDS,
];
