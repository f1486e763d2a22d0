import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { navigationRef } from '../navigation/routes';
import { openTarget } from './openTarget';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => <View />;

test.each([
  ['another unit opens a new screen', 'u2', ['u1', 'u2']],
  ['the open unit keeps its screen', 'u1', ['u1']],
])('a notification of %s', async (_, unitId, expectedUnitIds) => {
  const params = { stationId: 's1', unitId: 'u1' };
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="UnitDetail" component={EmptyScreen} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => openTarget({ screen: 'unit', stationId: 's1', unitId }));
  const { routes } = navigationRef.getRootState();
  expect(routes.map(route => route.params.unitId)).toEqual(expectedUnitIds);
});
