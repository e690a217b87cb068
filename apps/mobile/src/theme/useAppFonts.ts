import { useFonts } from 'expo-font';

import interBold from '../../assets/fonts/Inter-Bold.ttf';
import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';

/** Returns true when text can render: Inter has loaded, or has failed and the system font applies. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    'Inter-Regular': interRegular,
    'Inter-Medium': interMedium,
    'Inter-SemiBold': interSemiBold,
    'Inter-Bold': interBold,
  });
  return isLoaded || error !== null;
}
