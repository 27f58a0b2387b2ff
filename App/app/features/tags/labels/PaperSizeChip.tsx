import { FilterChip } from '@app/components/FilterChip';
import { useOptionMenu } from '@app/hooks/useOptionMenu';

import { type PaperSize, SHEET_LAYOUTS } from './sheetLayouts';

const PAPER_SIZES: PaperSize[] = ['a4', 'letter'];

interface Props {
  paperSize: PaperSize;
  onChange: (paperSize: PaperSize) => void;
}

export function PaperSizeChip({ paperSize, onChange }: Props) {
  const showMenu = useOptionMenu();
  const options = PAPER_SIZES.map((size) => ({
    label: SHEET_LAYOUTS[size].paperName,
    isSelected: size === paperSize,
    onPress: () => onChange(size),
  }));
  return (
    <FilterChip
      label={`${SHEET_LAYOUTS[paperSize].paperName} paper`}
      isActive={false}
      onPress={() => showMenu('Paper size', options)}
    />
  );
}
