import type { MouseEvent } from 'react';

import type { Coordinates } from '@/device/types/location';
import type { MapViewProps } from '@/device/types/map';

const PIXELS_PER_DEGREE = 400;

export function MapView(props: MapViewProps) {
  const { accessibilityLabel, initialCenter, pin, towns, onPinChange } = props;

  function getPositionStyle({ lat, lng }: Coordinates) {
    return {
      position: 'absolute',
      left: `calc(50% + ${(lng - initialCenter.lng) * PIXELS_PER_DEGREE}px)`,
      top: `calc(50% + ${(initialCenter.lat - lat) * PIXELS_PER_DEGREE}px)`,
    } as const;
  }

  function handleClick({ currentTarget, clientX, clientY }: MouseEvent) {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onPinChange?.({
      lat: initialCenter.lat - (clientY - top - height / 2) / PIXELS_PER_DEGREE,
      lng: initialCenter.lng + (clientX - left - width / 2) / PIXELS_PER_DEGREE,
    });
  }

  return (
    <div
      role="img"
      aria-label={accessibilityLabel}
      style={{ position: 'relative', flex: 1, overflow: 'hidden' }}
      onClick={handleClick}
    >
      {towns.map((town) => (
        <span key={town.id} style={getPositionStyle(town)}>
          {town.name}
        </span>
      ))}
      {pin && <span style={getPositionStyle(pin)}>●</span>}
    </div>
  );
}
