import type { Coordinates } from '@lucarne/geo';
import type { ComponentType } from 'react';

interface MapTown extends Coordinates {
  id: number;
  name: string;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /** The centre of a view about 170 km high. Read at mount only: change the `key` to apply it. */
  initialCenter: Coordinates;
  pin: Coordinates | null;
  /** The tiles have no text, so these are the only labels. Close towns overlap: space them out. */
  towns: MapTown[];
  /** Called for a tap on the map or a drag of the pin. Without it the map is a still picture. */
  onPinChange?: (pin: Coordinates) => void;
  /** Called when the user stops panning, to load the towns around the new centre. */
  onCenterChange?: (center: Coordinates) => void;
}

export interface MapAdapter {
  /** False in an Android build without a Maps key, where rendering `View` would crash. */
  isAvailable: boolean;
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
}
