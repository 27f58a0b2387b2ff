import { StyleSheet, View } from 'react-native';

import type { EquipmentRecord, Manual } from '@tapsake/data/equipment/schemas';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { NoticeCard } from '@app/components/NoticeCard';
import { StatusChip } from '@app/components/StatusChip';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { formatQuantity } from '@app/utils/formatCounts';
import { formatCalendarDate, getLocalCalendarDate } from '@app/utils/formatDates';
import { capitalizeFirstLetter } from '@app/utils/formatText';

import { describeInspection } from '../describeInspection';

interface Props {
  itemId: string;
  record: EquipmentRecord;
  /** Shows the inspection warning as a chip in its row, not as a card above the record. */
  isWarningInline: boolean;
  /** Called before a row opens a screen, so that a sheet can close. */
  onNavigate: () => void;
}

function describeWarranty(warrantyEnd: string): string {
  const hasEnded = warrantyEnd < getLocalCalendarDate();
  return `${hasEnded ? 'Ended' : 'Until'} ${formatCalendarDate(warrantyEnd)}`;
}

function InspectionRow({ date, isWarningInline }: { date: string; isWarningInline: boolean }) {
  const warning = describeInspection(date);
  if (!warning) return <ListRow title="Next inspection" value={formatCalendarDate(date)} />;
  const trailing = isWarningInline ? (
    <StatusChip tone={warning.tone} label={capitalizeFirstLetter(warning.summary)} />
  ) : (
    <AppText variant="button" tone={warning.tone}>
      {formatCalendarDate(date)}
    </AppText>
  );
  return <ListRow title="Next inspection" trailing={trailing} />;
}

function ManualRow({ manual, onPress }: { manual: Manual; onPress: () => void }) {
  const { colors } = useTheme();
  const link = (
    <View style={styles.manualLink}>
      <Glyph name="file-document-outline" size={20} color={colors.primary} />
      <AppText color="primary" numberOfLines={1} style={styles.manualName}>
        {manual.name}
      </AppText>
    </View>
  );
  return <ListRow title="Manual" trailing={link} hasChevron={false} onPress={onPress} />;
}

/** The filled-in part of an equipment record, with its inspection warning. */
export function EquipmentRecordCard({ itemId, record, isWarningInline, onNavigate }: Props) {
  const navigation = useAppNavigation();
  const { nextInspection, installDate, warrantyEnd, serviceEntryCount, manuals } = record;
  const warning = isWarningInline ? null : describeInspection(nextInspection);
  const hasContent = [
    nextInspection,
    installDate,
    warrantyEnd,
    serviceEntryCount,
    manuals.length,
  ].some(Boolean);
  if (!hasContent) return null;

  function openServiceHistory() {
    onNavigate();
    navigation.navigate('ItemDetail', { itemId });
  }

  function openManual({ url, name }: Manual) {
    onNavigate();
    navigation.navigate('PdfViewer', { path: url, fileName: name });
  }

  return (
    <>
      {warning && (
        <NoticeCard
          tone={warning.tone}
          title={`Inspection ${warning.summary}`}
          message={warning.advice}
        />
      )}
      <ListSection label="Equipment record">
        {nextInspection !== null && (
          <InspectionRow date={nextInspection} isWarningInline={isWarningInline} />
        )}
        {installDate !== null && (
          <ListRow title="Installed" value={formatCalendarDate(installDate)} />
        )}
        {warrantyEnd !== null && <ListRow title="Warranty" value={describeWarranty(warrantyEnd)} />}
        {serviceEntryCount > 0 && (
          <ListRow
            title="Service history"
            value={formatQuantity(serviceEntryCount, 'entry', 'entries')}
            onPress={openServiceHistory}
          />
        )}
        {manuals.map((manual) => (
          <ManualRow key={manual.id} manual={manual} onPress={() => openManual(manual)} />
        ))}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  manualLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '70%' },
  manualName: { flexShrink: 1 },
});
