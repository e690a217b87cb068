import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParamList } from './routes';

/** Typed navigation for any component. Open a tab with `popTo('Home', { screen })`. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
