import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

/** Returns the orientation that the top screen of the stack requests from the OS. */
export function getScreenOrientation(): unknown {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.screenOrientation;
}
