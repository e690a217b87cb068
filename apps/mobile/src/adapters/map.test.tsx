import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { MapViewProps } from '@/device/types/map';

import { map } from './map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  UrlTile: 'UrlTile',
}));
jest.mock('./mapTiles', () => ({
  prepareTiles: () => Promise.resolve(),
  getTileUrlTemplate: () => 'file:///tiles/{z}/{x}/{y}.png',
}));

function renderMap(props: Partial<MapViewProps>) {
  const center = { lat: 14.69, lng: -17.44 };
  render(
    <map.View accessibilityLabel="Venue" initialCenter={center} pin={null} towns={[]} {...props} />,
  );
  return screen.findByLabelText('Venue');
}

it('needs a Maps key on Android only', () => {
  expect(map.isAvailable).toBe(Platform.select({ ios: true, android: false }));
});

it('moves the pin to a tapped point', async () => {
  const onPinChange = jest.fn();
  const mapView = await renderMap({ onPinChange });

  fireEvent.press(mapView, { nativeEvent: { coordinate: { latitude: 14.7, longitude: -17.3 } } });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 14.7, lng: -17.3 });
});

it('moves the pin to a town whose label is tapped', async () => {
  const onPinChange = jest.fn();
  await renderMap({ onPinChange, towns: [{ id: 1, name: 'Mbour', lat: 14.42, lng: -16.96 }] });

  fireEvent.press(screen.getByText('Mbour'));

  expect(onPinChange).toHaveBeenCalledWith({ lat: 14.42, lng: -16.96 });
});

it('does not pan without onPinChange', async () => {
  expect(await renderMap({})).toHaveProp('scrollEnabled', false);
});

it('renders as many markers with a town as with none', async () => {
  const emptyChildCount = (await renderMap({})).children.length;

  const mapView = await renderMap({ towns: [{ id: 1, name: 'Mbour', lat: 14.42, lng: -16.96 }] });

  expect(mapView.children).toHaveLength(emptyChildCount);
});

it('limits the zoom with a complete range', async () => {
  const cameraZoomRange = {
    minCenterCoordinateDistance: 30_000,
    maxCenterCoordinateDistance: 40_000_000,
  };

  expect((await renderMap({})).props).toMatchObject(
    Platform.OS === 'ios' ? { cameraZoomRange } : { maxZoomLevel: 12 },
  );
});
