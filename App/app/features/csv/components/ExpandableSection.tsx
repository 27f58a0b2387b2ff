import { type ReactElement, useState } from 'react';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { formatInteger } from '@app/utils/formatCounts';

const COLLAPSED_ROW_COUNT = 3;

interface Props {
  title: string;
  /** May exceed the number of `children`, since a report lists only its first rows. */
  totalCount: number;
  leadingWidth: number;
  children: ReactElement[];
}

export function ExpandableSection({ title, totalCount, leadingWidth, children }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (totalCount === 0) return null;

  const isCollapsed = !isExpanded && children.length > COLLAPSED_ROW_COUNT + 1;
  const isTruncated = !isCollapsed && totalCount > children.length;
  return (
    <ListSection
      title={title}
      leadingWidth={leadingWidth}
      footer={
        isTruncated ? `The first ${children.length} of ${formatInteger(totalCount)}.` : undefined
      }
    >
      {isCollapsed ? children.slice(0, COLLAPSED_ROW_COUNT) : children}
      {isCollapsed && (
        <ListRow title="Show more" titleColor="primary" onPress={() => setIsExpanded(true)} />
      )}
    </ListSection>
  );
}
