import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useLayoutEffect } from 'react';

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

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLargeTitleEnabled: hasLargeTitle,
      headerLeft: leftAction && (() => <HeaderButton {...leftAction} />),
      headerRight: rightAction && (() => <HeaderButton {...rightAction} />),
      headerSearchBarOptions: search && {
        placeholder: search.placeholder,
        autoCapitalize: 'none',
        hideWhenScrolling: false,
        obscureBackground: false,
        placement: 'stacked',
        onChangeText: (event) => search.onChangeText(event.nativeEvent.text),
        onCancelButtonPress: () => search.onChangeText(''),
      },
    });
  }, [navigation, title, hasLargeTitle, search, leftAction, rightAction]);

  return null;
}
