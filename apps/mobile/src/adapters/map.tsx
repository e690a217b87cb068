import type { Coordinates } from '@lucarne/geo';
import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import MapView, { type LatLng, Marker, UrlTile } from 'react-native-maps';

import { TownLabel } from '@/components/geo/TownLabel';
import { MAX_TILE_ZOOM } from '@/device/mapSettings';
import type { MapAdapter, MapViewProps } from '@/device/types/map';
import { useThemeColors } from '@/theme/ThemeProvider';

import { getTileUrlTemplate, prepareTiles } from './mapTiles';

// About 170 km. Closer than that, the enlarged tiles are visibly blurred.
const INITIAL_SPAN_DEGREES = 1.5;

// The zoom is limited because the library draws nothing more than 8 levels above MAX_TILE_ZOOM.
// mapType "none" hides Google's map; on iOS shouldReplaceMapContent hides Apple's.
const PLATFORM_PROPS =
  Platform.OS === 'android'
    ? ({ mapType: 'none', maxZoomLevel: 12 } as const)
    : {
        cameraZoomRange: {
          minCenterCoordinateDistance: 30_000,
          // The library passes 0 to MapKit for an omitted maximum.
          maxCenterCoordinateDistance: 40_000_000,
        },
      };

// Android's map overwrites the child at an index instead of inserting before it, which leaves the
// old label drawn. The markers are therefore never added or removed: the unused ones are hidden.
const TOWN_MARKER_COUNT = 40;
const UNUSED_MARKER_TOWN = { name: '', lat: -85, lng: 0 };

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function useIsPreparingTiles(): boolean {
  const [isPreparing, setIsPreparing] = useState(true);
  useEffect(() => {
    void prepareTiles()
      // With a full disk the background stays empty, but the towns and the pin still work.
      .catch((error: unknown) => console.warn('prepareTiles failed', error))
      .then(() => setIsPreparing(false));
  }, []);
  return isPreparing;
}

function TileMap(props: MapViewProps) {
  const { accessibilityLabel, initialCenter, pin, towns, onPinChange, onCenterChange } = props;
  const colors = useThemeColors();
  const isPreparingTiles = useIsPreparingTiles();
  const isEditable = onPinChange !== undefined;

  function movePin({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }) {
    onPinChange?.(convertFromLatLng(nativeEvent.coordinate));
  }

  if (isPreparingTiles) return <ActivityIndicator style={{ flex: 1 }} color={colors.primary} />;

  return (
    <MapView
      {...PLATFORM_PROPS}
      accessibilityLabel={accessibilityLabel}
      style={{ flex: 1 }}
      initialRegion={{
        ...convertToLatLng(initialCenter),
        latitudeDelta: INITIAL_SPAN_DEGREES,
        longitudeDelta: INITIAL_SPAN_DEGREES,
      }}
      scrollEnabled={isEditable}
      zoomEnabled={isEditable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={movePin}
      onRegionChangeComplete={(region) => onCenterChange?.(convertFromLatLng(region))}
    >
      <UrlTile
        urlTemplate={getTileUrlTemplate()}
        maximumNativeZ={MAX_TILE_ZOOM}
        shouldReplaceMapContent
      />
      {Array.from({ length: TOWN_MARKER_COUNT }, (_, index) => {
        const { name, lat, lng } = towns[index] ?? UNUSED_MARKER_TOWN;
        const isUsed = index < towns.length;
        return (
          <Marker
            key={index}
            coordinate={convertToLatLng({ lat, lng })}
            anchor={{ x: 0.5, y: 0.5 }}
            opacity={isUsed ? 1 : 0}
            stopPropagation
            onPress={() => isUsed && onPinChange?.({ lat, lng })}
          >
            <TownLabel name={name} />
          </Marker>
        );
      })}
      {pin && (
        <Marker
          coordinate={convertToLatLng(pin)}
          pinColor={colors.primary}
          zIndex={1}
          draggable={isEditable}
          stopPropagation
          onDragEnd={movePin}
        />
      )}
    </MapView>
  );
}

export const map: MapAdapter = {
  isAvailable: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true,
  View: TileMap,
};
