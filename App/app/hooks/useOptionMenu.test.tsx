import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { act, renderHook, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { chooseMenuOption, spyOnIosDialogs } from '../../testing/interactions';
import { useOptionMenu } from './useOptionMenu';

async function showMenu(option) {
  spyOnIosDialogs();
  const { result } = await renderHook(useOptionMenu, { wrapper: ActionSheetProvider });
  await act(() => result.current('Site', [option]));
}

if (Platform.OS === 'ios') {
  test('appends a check mark to the selected option', async () => {
    const onPress = jest.fn();
    await showMenu({ label: 'Van 2', isSelected: true, onPress });

    await chooseMenuOption('Van 2 ✓');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
} else {
  test('labels the selected option for TalkBack', async () => {
    await showMenu({ label: 'Van 2', isSelected: true });

    expect(screen.getByLabelText('Selected: Van 2')).toBeOnTheScreen();
  });

  test('truncates a long label', async () => {
    await showMenu({ label: 'x'.repeat(80) });

    expect(screen.getByText(/^x+…$/)).toBeOnTheScreen();
  });
}
