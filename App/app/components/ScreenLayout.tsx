import { createContext, type ReactNode, useContext } from 'react';
import { Platform } from 'react-native';

import { AndroidHeader } from './header/AndroidHeader';
import type { HeaderProps } from './header/HeaderProps';
import { IosHeader } from './header/IosHeader';

const PlatformHeader = Platform.OS === 'ios' ? IosHeader : AndroidHeader;

/** The element that each screen shows under its header. RootNavigator supplies OfflineBanner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface Props extends HeaderProps {
  /** False omits the element of ScreenBannerContext. */
  hasBanner?: boolean;
  /** With `hasLargeTitle`, the first child must scroll. */
  children: ReactNode;
}

export function ScreenLayout({ hasBanner = true, children, ...headerProps }: Props) {
  const banner = useContext(ScreenBannerContext);
  return (
    <>
      <PlatformHeader {...headerProps} />
      {hasBanner && banner}
      {children}
    </>
  );
}
