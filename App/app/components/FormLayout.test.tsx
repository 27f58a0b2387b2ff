import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, Text, View } from 'react-native';

import { FormLayout } from './FormLayout';
import { ConfirmationContext } from './overlays/ConfirmationProvider';
import { ScreenBannerContext } from './ScreenLayout';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function FormScreen({ route }) {
  return (
    <FormLayout title="Edit" hasUnsavedChanges onSave={jest.fn()} {...route.params}>
      <Text>Fields</Text>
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

  test('ignores the back button during a save', async () => {
    await openForm({ isSaving: true });

    await pressBackButton();

    expect(screen.getByText('Fields')).toBeVisible();
  });
}
