import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { provideModalRoutes } from '@app/navigation/modalRoutes';
import { MODAL_OPTIONS } from '@app/navigation/RootStack';

import { pressButton } from '../../../testing/interactions';
import { IosHeader } from './IosHeader';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const SEARCH = { placeholder: 'Search members', onChangeText: jest.fn() };

function TextScreen({ route }) {
  return <Text>{route.name} content</Text>;
}

function DetailScreen() {
  return <IosHeader title="Detail" />;
}

function ScreenWithSearchBar() {
  return <IosHeader title="Members" search={SEARCH} />;
}

function renderRoutes(...names) {
  return render(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: names.map((name) => ({ name })) }}
    >
      <Stack.Navigator layout={provideModalRoutes}>
        <Stack.Screen name="List" component={TextScreen} />
        <Stack.Screen name="Form" component={TextScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Search" component={ScreenWithSearchBar} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test('offers Close on a screen that is pushed above a modal', async () => {
  await renderRoutes('List', 'Form', 'Detail');

  await pressButton('Close');

  expect(screen.getByText('Form content')).toBeVisible();
});

test('keeps the native back button on any other pushed screen', async () => {
  await renderRoutes('List', 'Detail');

  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});

test('keeps the bar and its buttons during a search under a small title', async () => {
  await renderRoutes('List', 'Search');

  expect(navigationRef.getCurrentOptions()).toMatchObject({
    headerSearchBarOptions: { hideNavigationBar: false },
  });
});
