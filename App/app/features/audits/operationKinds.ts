// PLACEHOLDER
import type { OperationKind } from '@app/features/offline/queue/OperationKind';

export const AUDIT_OPERATION_KINDS: OperationKind[] = [];
