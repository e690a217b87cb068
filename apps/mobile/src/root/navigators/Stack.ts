import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackParamList } from '@/navigation/routes';

export const Stack = createNativeStackNavigator<StackParamList>();
