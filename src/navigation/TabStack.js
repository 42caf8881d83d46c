import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { STACK_SCREENS } from './screens.js';

const Stack = createNativeStackNavigator();

export function TabStack({ tab }) {
  return (
    <Stack.Navigator initialRouteName={tab.name} screenOptions={{ headerShown: false }}>
      <Stack.Screen name={tab.name} component={tab.component} />
      {Object.entries(STACK_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
