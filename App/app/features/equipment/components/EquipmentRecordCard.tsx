import type { EquipmentRecord } from '@tapsake/data/equipment/schemas';

import { NoticeCard } from '@app/components/NoticeCard';

import { describeInspection } from '../describeInspection';
import { isRecordEmpty } from '../isRecordEmpty';
import { EquipmentRecordRows } from './EquipmentRecordRows';

interface Props {
  itemId: string;
  record: EquipmentRecord;
  /** Shows the inspection warning as a chip in its row, not as a card above the record. */
  isWarningInline: boolean;
  /** Called before a row opens a screen, so that the sheet can close. */
  onNavigate: () => void;
}

/** The equipment record and its inspection warning, as a sheet shows them after a scan. */
export function EquipmentRecordCard({ itemId, record, isWarningInline, onNavigate }: Props) {
  if (isRecordEmpty(record)) return null;
  const warning = record.nextInspection ? describeInspection(record.nextInspection) : null;

  return (
    <>
      {warning && !isWarningInline && (
        <NoticeCard
          tone={warning.tone}
          title={`Inspection ${warning.summary}`}
          message={warning.advice}
        />
      )}
      <EquipmentRecordRows
        heading={{ label: 'Equipment record' }}
        itemId={itemId}
        record={record}
        hasWarningChip={isWarningInline}
        onNavigate={onNavigate}
      />
    </>
  );
}
