import type { ReactNode } from 'react';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScrollContent } from '@app/components/ScrollContent';
import { FormIntro } from '@app/features/auth/components/FormIntro';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

/** Describes the lending tools to a user whose plan lacks them. */
export function LendingToolsOffer({ header }: { header: ReactNode }) {
  const navigation = useAppNavigation();
  return (
    <>
      <ScrollContent>
        {header}
        <FormIntro
          illustration={<IconTile icon="hand-extended" color="orange" size={72} />}
          title="For frequent lenders"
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
            leading={<IconTile icon="tray-arrow-up" color="purple" size={44} />}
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
