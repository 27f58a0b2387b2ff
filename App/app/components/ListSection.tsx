import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme/metrics';

import { AppText } from './AppText';
import { RowSeparator } from './RowSeparator';
import { type SectionAction, SectionTitle } from './SectionTitle';
import { SurfaceCard } from './SurfaceCard';

interface Props {
  /** A bold heading, with an optional `action` at its right. */
  title?: string;
  action?: SectionAction;
  /** A small grey heading. */
  label?: string;
  footer?: string;
  /** The width of the rows' leading element: 30 for an IconTile, 44 for a photo or avatar. */
  leadingWidth?: number;
  children: ReactNode;
}

/** An inset card with a separator between its children. */
export function ListSection({ title, action, label, footer, leadingWidth, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle title={title} action={action} />}
      {label !== undefined && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.inset}>
          {label}
        </AppText>
      )}
      <SurfaceCard>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowSeparator leadingWidth={leadingWidth} />}
            {row}
          </Fragment>
        ))}
      </SurfaceCard>
      {footer !== undefined && (
        <AppText variant="detail" color="textSecondary" style={styles.inset}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: spacing.lg },
});
