import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polygon, type LatLng, type Region } from 'react-native-maps';

import { COLORS } from '@/constants/colors';
import { TONES } from '@/theme/tones';

import type { BaseMapProps } from '../types';

const REGION_MARGIN = 1.4;
const POSITION_RADIUS_M = 8;

function toLatLng({ lat, lng }: { lat: number; lng: number }): LatLng {
  return { latitude: lat, longitude: lng };
}

function getRegion(points: { lat: number; lng: number }[]): Region {
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: (north - south) * REGION_MARGIN,
    longitudeDelta: (east - west) * REGION_MARGIN,
  };
}

export function BaseMap({ rings, markers, position, onMarkerPress }: BaseMapProps): ReactElement {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      mapType="hybrid"
      initialRegion={getRegion(rings.flat())}
      toolbarEnabled={false}
    >
      {rings.map((ring, index) => (
        <Polygon
          key={index}
          coordinates={ring.map(toLatLng)}
          strokeColor={COLORS.surface}
          strokeWidth={2}
        />
      ))}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker)}
          title={marker.title}
          pinColor={marker.color}
          onPress={() => onMarkerPress(marker.id)}
        />
      ))}
      {position && (
        <Circle
          center={toLatLng(position)}
          radius={POSITION_RADIUS_M}
          fillColor={TONES.blue.solid}
          strokeColor={COLORS.surface}
          strokeWidth={2}
        />
      )}
    </MapView>
  );
}
