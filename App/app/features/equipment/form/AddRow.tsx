import { Glyph } from '@app/components/Glyph';
import { ListRow } from '@app/components/ListRow';
import { useTheme } from '@app/theme/useTheme';

interface Props {
  title: string;
  isPending?: boolean;
  onPress: () => void;
}

export function AddRow(props: Props) {
  const { colors } = useTheme();
  const glyph = <Glyph name="plus-circle" size={30} color={colors.primary} />;
  return <ListRow titleColor="primary" leading={glyph} {...props} />;
}
