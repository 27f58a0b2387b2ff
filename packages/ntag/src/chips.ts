export type NtagChip = 'ntag213' | 'ntag215' | 'ntag216';

export const PAGE_BYTE_COUNT = 4;
export const FIRST_USER_PAGE = 4;

export interface ChipLayout {
  chip: NtagChip;
  /** The GET_VERSION response. */
  version: number[];
  /** Size of the NDEF area, including TLV overhead. */
  ndefByteCount: number;
  /** The dynamic lock page; CFG0 and CFG1 are the next two. */
  dynamicLockPage: number;
  /** The TLV that the factory puts before the NDEF message. */
  lockControlTlv: number[];
}

const CHIP_LAYOUTS: ChipLayout[] = [
  {
    chip: 'ntag213',
    version: [0x00, 0x04, 0x04, 0x02, 0x01, 0x00, 0x0f, 0x03],
    ndefByteCount: 144,
    dynamicLockPage: 0x28,
    lockControlTlv: [0x01, 0x03, 0xa0, 0x0c, 0x34],
  },
  {
    chip: 'ntag215',
    version: [0x00, 0x04, 0x04, 0x02, 0x01, 0x00, 0x11, 0x03],
    ndefByteCount: 496,
    dynamicLockPage: 0x82,
    lockControlTlv: [],
  },
  {
    chip: 'ntag216',
    version: [0x00, 0x04, 0x04, 0x02, 0x01, 0x00, 0x13, 0x03],
    ndefByteCount: 872,
    dynamicLockPage: 0xe2,
    lockControlTlv: [],
  },
];

export function startsWithBytes(bytes: number[], prefix: number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/** Compares all eight bytes of `version`, because other chips share the size byte. */
export function findChipLayout(version: number[]): ChipLayout | undefined {
  return CHIP_LAYOUTS.find((layout) => startsWithBytes(version, layout.version));
}
