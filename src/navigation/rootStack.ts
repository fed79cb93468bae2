import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParams } from './routeTypes';

export const RootStack = createNativeStackNavigator<RootStackParams>();
