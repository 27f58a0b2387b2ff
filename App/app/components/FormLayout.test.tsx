import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Platform, Text, View } from 'react-native';

import { pressButton } from '../../testing/interactions';
import { AppButton } from './AppButton';
import { FormLayout } from './FormLayout';
import { ConfirmationContext } from './overlays/ConfirmationProvider';
import { ModalSheet } from './overlays/ModalSheet';
import { ScreenBannerContext } from './ScreenLayout';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function FormScreen({ route }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <FormLayout title="Edit" hasUnsavedChanges onSave={jest.fn()} {...route.params}>
      <Text>Fields</Text>
      <AppButton label="Open sheet" onPress={() => setIsSheetOpen(true)} />
      <ModalSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Text>Sheet content</Text>
      </ModalSheet>
    </FormLayout>
  );
}

async function openForm({ isSaving }) {
  const requestConfirmation = jest.fn().mockResolvedValue(false);
  await render(
    <ConfirmationContext value={requestConfirmation}>
      <ScreenBannerContext value={<Text>Offline</Text>}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator>
            <Stack.Screen name="List">{() => <View />}</Stack.Screen>
            <Stack.Screen name="Form" component={FormScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </ScreenBannerContext>
    </ConfirmationContext>,
  );
  await act(() => navigationRef.navigate('Form', { isSaving }));
  return { requestConfirmation };
}

function pressBackButton() {
  return act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('shows the screen banner', async () => {
  await openForm({ isSaving: false });

  expect(screen.getByText('Offline')).toBeVisible();
});

test('disables the dismissal gesture during a save', async () => {
  await openForm({ isSaving: true });

  expect(navigationRef.getCurrentOptions()).toMatchObject({ gestureEnabled: false });
});

test('enables the dismissal gesture after a failed save', async () => {
  await openForm({ isSaving: true });

  await act(() => navigationRef.setParams({ isSaving: false }));

  expect(navigationRef.getCurrentOptions()).toMatchObject({ gestureEnabled: true });
});

if (Platform.OS === 'android') {
  test('asks before the back button discards changes', async () => {
    const { requestConfirmation } = await openForm({ isSaving: false });

    await pressBackButton();

    expect(requestConfirmation).toHaveBeenCalledTimes(1);
  });

  test('passes the back button to a sheet that opens during a save', async () => {
    await openForm({ isSaving: true });
    await pressButton('Open sheet');

    await pressBackButton();

    expect(screen.queryByText('Sheet content')).not.toBeOnTheScreen();
  });

  test('ignores the back button during a save', async () => {
    await openForm({ isSaving: true });

    await pressBackButton();

    expect(screen.getByText('Fields')).toBeVisible();
  });
}
