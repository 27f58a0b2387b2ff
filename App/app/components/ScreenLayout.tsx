import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { AndroidHeader } from './header/AndroidHeader';
import type { HeaderProps } from './header/HeaderProps';
import { IosHeader } from './header/IosHeader';

const PlatformHeader = Platform.OS === 'ios' ? IosHeader : AndroidHeader;

interface Props extends HeaderProps {
  /** With `hasLargeTitle` or `search`, the first child must scroll: iOS draws the bar over it. */
  children: ReactNode;
}

export function ScreenLayout({ children, ...headerProps }: Props) {
  return (
    <>
      <PlatformHeader {...headerProps} />
      {children}
    </>
  );
}
