import type { ReactNode } from 'react';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { EmptyState } from '@app/components/EmptyState';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScrollContent } from '@app/components/ScrollContent';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

/** Describes the lending tools to a user whose plan lacks them. */
export function LendingToolsOffer({ header }: { header: ReactNode }) {
  const navigation = useAppNavigation();
  return (
    <>
      <ScrollContent>
        {header}
        <EmptyState
          icon="hand-extended-outline"
          title="For people who lend a lot"
          message="Loans, reminders and returns are free on every plan. Pro adds these tools."
        />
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
