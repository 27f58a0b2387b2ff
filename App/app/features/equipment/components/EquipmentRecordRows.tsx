import { StyleSheet, View } from 'react-native';

import type { EquipmentRecord, Manual } from '@tapsake/data/equipment/schemas';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import type { SectionAction } from '@app/components/SectionTitle';
import { StatusChip } from '@app/components/StatusChip';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { formatQuantity } from '@app/utils/formatCounts';
import { formatCalendarDate, getLocalCalendarDate } from '@app/utils/formatDates';
import { capitalizeFirstLetter } from '@app/utils/formatText';

import { describeInspection } from '../describeInspection';

interface Props {
  heading: { label: string } | { title: string; action?: SectionAction };
  itemId: string;
  record: EquipmentRecord;
  /** Without the chip, an inspection that is due soon or overdue has a coloured date. */
  hasWarningChip: boolean;
  onNavigate?: () => void;
}

function describeWarranty(warrantyEnd: string): string {
  const hasEnded = warrantyEnd < getLocalCalendarDate();
  return `${hasEnded ? 'Ended' : 'Until'} ${formatCalendarDate(warrantyEnd)}`;
}

function NextInspectionRow({ date, hasWarningChip }: { date: string; hasWarningChip: boolean }) {
  const title = 'Next inspection';
  const dateText = formatCalendarDate(date);
  const warning = describeInspection(date);
  if (!warning) return <ListRow title={title} value={dateText} />;
  if (hasWarningChip) {
    const chip = <StatusChip tone={warning.tone} label={capitalizeFirstLetter(warning.summary)} />;
    return <ListRow title={title} detail={dateText} trailing={chip} />;
  }
  const coloredDate = (
    <AppText variant="button" tone={warning.tone}>
      {dateText}
    </AppText>
  );
  return <ListRow title={title} trailing={coloredDate} />;
}

function ManualLinkRow({ manual, onPress }: { manual: Manual; onPress: () => void }) {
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

/** The filled-in part of an equipment record. */
export function EquipmentRecordRows({
  heading,
  itemId,
  record,
  hasWarningChip,
  onNavigate,
}: Props) {
  const navigation = useAppNavigation();
  const { nextInspection, installDate, warrantyEnd, serviceEntryCount, manuals } = record;

  function openServiceHistory() {
    onNavigate?.();
    navigation.navigate('ServiceHistory', { itemId });
  }

  function openManual({ url, name }: Manual) {
    onNavigate?.();
    navigation.navigate('PdfViewer', { path: url, fileName: name });
  }

  return (
    <ListSection {...heading}>
      {nextInspection !== null && (
        <NextInspectionRow date={nextInspection} hasWarningChip={hasWarningChip} />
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
        <ManualLinkRow key={manual.id} manual={manual} onPress={() => openManual(manual)} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  manualLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '70%' },
  manualName: { flexShrink: 1 },
});
