import type { LoanTemplate } from '@tapsake/data/loans/lendingTools';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { StatusChip } from '@app/components/StatusChip';
import { useOptionMenu } from '@app/hooks/useOptionMenu';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { formatQuantity } from '@app/utils/formatCounts';
import { joinDetails } from '@app/utils/formatText';

import { useHasLendingTools } from '../hooks/useHasLendingTools';
import { useLoanTemplatesQuery } from '../hooks/useLoanTemplatesQuery';

const ROW_PROPS = {
  title: 'Use a loan template',
  leading: <IconTile icon="text-box-multiple" color="indigo" />,
};

interface Props {
  orgId: string | null;
  onPick: (template: LoanTemplate) => void;
}

function TemplateMenuRow({ orgId, onPick }: Props) {
  const navigation = useAppNavigation();
  const showMenu = useOptionMenu();
  const templatesQuery = useLoanTemplatesQuery(orgId);
  if (!templatesQuery.data) return <SectionPlaceholder query={templatesQuery} />;

  const options = [
    ...templatesQuery.data.map((template) => ({
      label: joinDetails(template.borrowerName, formatQuantity(template.durationDays, 'day')),
      onPress: () => onPick(template),
    })),
    { label: 'New template', onPress: () => navigation.navigate('NewLoanTemplate', { orgId }) },
  ];
  return <ListRow {...ROW_PROPS} onPress={() => showMenu('Loan templates', options)} />;
}

/** Offers the user's templates, or the plan that includes them. */
export function TemplatePicker({ orgId, onPick }: Props) {
  const navigation = useAppNavigation();
  const hasLendingTools = useHasLendingTools(orgId);
  // Buying Pro would not restore the tools of a lapsed organization.
  if (orgId && !hasLendingTools) return null;

  return (
    <ListSection>
      {hasLendingTools ? (
        <TemplateMenuRow orgId={orgId} onPick={onPick} />
      ) : (
        <ListRow
          {...ROW_PROPS}
          trailing={<StatusChip label="Pro" tone="primary" />}
          onPress={() => navigation.navigate('Upgrade', { reason: 'lendingTools' })}
        />
      )}
    </ListSection>
  );
}
