import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useLayoutEffect } from 'react';

import { useIsModalRoute } from '@app/navigation/modalRoutes';

import { HeaderButton } from './HeaderButton';
import type { HeaderProps } from './HeaderProps';

/** Configures the native navigation bar, and renders nothing itself. */
export function IosHeader({
  title,
  hasLargeTitle = false,
  search,
  leftAction,
  rightAction,
}: HeaderProps) {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const isModal = useIsModalRoute();

  useLayoutEffect(() => {
    // A modal has no back button.
    const closeAction = { label: 'Close', onPress: () => navigation.goBack() };
    const leadingAction = leftAction ?? (isModal ? closeAction : undefined);

    navigation.setOptions({
      title,
      headerLargeTitleEnabled: hasLargeTitle,
      // From iOS 26, a background hides the large title. The style also affects a small title.
      headerLargeStyle: hasLargeTitle ? { backgroundColor: 'transparent' } : undefined,
      // A search bar would otherwise make the bar translucent and move the content under it.
      headerTransparent: hasLargeTitle ? undefined : false,
      headerLeft: leadingAction && (() => <HeaderButton {...leadingAction} />),
      headerRight: rightAction && (() => <HeaderButton {...rightAction} />),
      headerSearchBarOptions: search && {
        placeholder: search.placeholder,
        autoCapitalize: 'none',
        // Back, Cancel and the right action stay available during a search.
        hideNavigationBar: hasLargeTitle,
        hideWhenScrolling: false,
        obscureBackground: false,
        placement: 'stacked',
        onChangeText: (event) => search.onChangeText(event.nativeEvent.text),
        onCancelButtonPress: () => search.onChangeText(''),
      },
    });
  }, [navigation, isModal, title, hasLargeTitle, search, leftAction, rightAction]);

  return null;
}
