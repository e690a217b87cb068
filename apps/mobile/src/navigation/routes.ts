import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  PublicParamList,
  SignedInParamList,
  SignedOutParamList,
  TabParamList,
} from './paramLists';

export type StackParamList = SignedOutParamList &
  SignedInParamList &
  PublicParamList & { Home: NavigatorScreenParams<TabParamList> | undefined };

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
