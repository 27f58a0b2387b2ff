import type { Org } from '@tapsake/data/orgs/schemas';

import { ListRow } from '@app/components/ListRow';
import { useOptionMenu } from '@app/hooks/useOptionMenu';

const TITLE = 'Belongs to';
const PERSONAL_LABEL = 'Personal';

interface Props {
  orgs: Org[];
  orgId: string | null;
  onChange: (orgId: string | null) => void;
}

export function OwnerRow({ orgs, orgId, onChange }: Props) {
  const showMenu = useOptionMenu();
  const options = [
    { label: PERSONAL_LABEL, isSelected: !orgId, onPress: () => onChange(null) },
    ...orgs.map((org) => ({
      label: org.name,
      isSelected: org.id === orgId,
      onPress: () => onChange(org.id),
    })),
  ];
  return (
    <ListRow
      title={TITLE}
      value={orgs.find(({ id }) => id === orgId)?.name ?? PERSONAL_LABEL}
      onPress={() => showMenu(TITLE, options)}
    />
  );
}
