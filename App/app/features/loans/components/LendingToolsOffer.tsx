import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@app/components/AppButton';
import { AppText } from '@app/components/AppText';
import { BottomBar } from '@app/components/BottomBar';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScrollContent } from '@app/components/ScrollContent';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';

/** Describes the lending tools to a user whose plan lacks them. */
export function LendingToolsOffer({ header }: { header: ReactNode }) {
  const navigation = useAppNavigation();
  return (
    <>
      <ScrollContent>
        {header}
        <View style={styles.intro}>
          <IconTile icon="hand-extended" color="orange" size={56} />
          <AppText role="heading" variant="sectionTitle" isCentered>
            For people who lend a lot
          </AppText>
          <AppText color="textSecondary" isCentered>
            Loans, reminders and returns are free on every plan. Pro adds these tools.
          </AppText>
        </View>
        <ListSection leadingWidth={44}>
          <ListRow
            title="Loan templates"
            detail="Save a borrower and a duration, and reuse them for any item."
            leading={<IconTile icon="text-box-multiple" color="indigo" size={44} />}
          />
          <ListRow
            title="Lending history export"
            detail="Get every loan as a CSV file for your spreadsheet."
            leading={<IconTile icon="file-export" color="green" size={44} />}
          />
        </ListSection>
      </ScrollContent>
      <BottomBar>
        <AppButton
          label="Get Pro"
          onPress={() => navigation.navigate('Upgrade', { reason: 'lendingTools' })}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
});
