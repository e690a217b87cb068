import { Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';

/**
 * On Android, expo-camera records in the display's rotation, however the phone is held. This is
 * one fixed side, because the camera would not follow a half turn. On iOS it follows the sensor.
 */
export const VIEWFINDER_ORIENTATION = IS_ANDROID ? 'landscape_right' : undefined;

/** Once one screen sets an orientation, react-native-screens unlocks those that set none. */
export const DEFAULT_ORIENTATION = IS_ANDROID ? 'portrait_up' : undefined;
