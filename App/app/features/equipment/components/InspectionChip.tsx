import { StatusChip } from '@app/components/StatusChip';
import { capitalizeFirstLetter } from '@app/utils/formatText';

import type { InspectionWarning } from '../describeInspection';

export function InspectionChip({ warning }: { warning: InspectionWarning }) {
  return <StatusChip tone={warning.tone} label={capitalizeFirstLetter(warning.summary)} />;
}
