import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createApp } from '../../src/app/createApp';
import { AppContext } from '../../src/app/useApp';
import { createTestServices } from './createTestServices';

const Stack = createNativeStackNavigator();

/**
 * Renders `element` as the first screen of a stack, with the app's modules in context, and returns
 * `{ app, services }`. Modules are created but not started. Options: `services` or a prepared
 * `app`; `params` of the route; `screens`, further components of the stack by route name.
 */
export async function renderWithApp(element, options = {}) {
  const { params, screens = {} } = options;
  const app = options.app ?? (await createApp(options.services ?? createTestServices()));
  render(
    <GestureHandlerRootView>
      <AppContext value={app}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" initialParams={params}>
              {() => element}
            </Stack.Screen>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </AppContext>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
  return { app, services: app.services };
}
