import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { ToneIcon } from '@app/components/ToneIcon';

import { useMembersQuery } from '../hooks/useMembersQuery';
import { MemberRow } from './MemberRow';

interface Props {
  orgId: string;
  removedUserId: string;
  /** Null returns the items. */
  holderUserId: string | null;
  onChange: (holderUserId: string | null) => void;
}

/** The choice between returning a member's items and reassigning them. */
export function NewHolderSections({ orgId, removedUserId, holderUserId, onChange }: Props) {
  const membersQuery = useMembersQuery(orgId);
  const candidates = membersQuery.data?.filter(({ id }) => id !== removedUserId);
  return (
    <>
      <ListSection>
        <ListRow
          title="Mark as returned"
          detail="Available for others to check out"
          leading={<ToneIcon icon="keyboard-return" tone="success" />}
          selection={{ role: 'radio', isSelected: holderUserId === null }}
          onPress={() => onChange(null)}
        />
      </ListSection>
      <ListSection
        label="Or reassign to"
        footer="A lost item stays lost and isn’t reassigned."
        leadingWidth={44}
      >
        {candidates?.map((candidate) => (
          <MemberRow
            key={candidate.id}
            member={candidate}
            selection={{ role: 'radio', isSelected: candidate.id === holderUserId }}
            onPress={() => onChange(candidate.id)}
          />
        )) ?? <SectionPlaceholder query={membersQuery} />}
      </ListSection>
    </>
  );
}
