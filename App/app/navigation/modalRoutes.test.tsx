import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { provideModalRoutes, useIsModalRoute } from './modalRoutes';

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

function DetailScreen() {
  return <Text>{useIsModalRoute() ? 'modal' : 'card'}</Text>;
}

function renderRoutes(...names) {
  return render(
    <NavigationContainer initialState={{ routes: names.map((name) => ({ name })) }}>
      <Stack.Navigator layout={provideModalRoutes}>
        <Stack.Screen name="List" component={EmptyScreen} />
        <Stack.Screen name="Form" component={EmptyScreen} options={{ presentation: 'modal' }} />
        <Stack.Screen name="Detail" component={DetailScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test('reports a screen above a modal as a modal', async () => {
  await renderRoutes('List', 'Form', 'Detail');

  expect(screen.getByText('modal')).toBeOnTheScreen();
});

test('reports a screen below a modal as a card', async () => {
  await renderRoutes('List', 'Detail', 'Form');

  expect(screen.getByText('card', { includeHiddenElements: true })).toBeOnTheScreen();
});
