import { memo, type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, type Region } from 'react-native-maps';
import Svg from 'react-native-svg';

import { SECOND_MS } from '@/lib/dates';
import { type Coordinate, getLngScale, METERS_PER_DEGREE } from '@/lib/geo';
import type { RouteDrawing, RouteMap } from '@/services/route-map';
import { useIsOnline } from '@/services/services-context';
import { useTheme } from '@/theme/theme-context';

import { useThrottledValue } from '../hooks/use-throttled-value';
import { getDrawingBounds } from '../route-layout';
import { GridRouteMap } from './GridRouteMap';
import { MARKER_SIZE, MarkerShape } from './MarkerShape';

const TILE_TIMEOUT_MS = 10 * SECOND_MS;
/** Each update rebuilds every point of a native polyline. */
const REDRAW_INTERVAL_MS = 5 * SECOND_MS;
const REGION_PADDING_FACTOR = 1.4;

/** Returns the platform's map, which gives way to the grid when it cannot show tiles. */
export function createNativeRouteMap({
  hasGoogleMapsKey,
}: {
  hasGoogleMapsKey: boolean;
}): RouteMap {
  return function NativeRouteMap(drawing: RouteDrawing): ReactNode {
    const isOnline = useIsOnline();
    const { isDark } = useTheme();
    // On Android, MapView crashes without a key, and reads its colour scheme only when it mounts.
    const isMapAvailable = isOnline && (Platform.OS !== 'android' || hasGoogleMapsKey);
    return isMapAvailable ? (
      <TileMap key={String(isDark)} {...drawing} />
    ) : (
      <GridRouteMap {...drawing} />
    );
  };
}

function TileMap(drawing: RouteDrawing): ReactNode {
  // No failure event exists. Google Maps reports loaded tiles; Apple Maps reports nothing.
  const [tileState, setTileState] = useState<'loading' | 'loaded' | 'failed'>(
    Platform.OS === 'android' ? 'loading' : 'loaded',
  );
  const throttledDrawing = useThrottledValue(drawing, REDRAW_INTERVAL_MS);

  useEffect(() => {
    if (tileState !== 'loading') return;
    const timer = setTimeout(() => setTileState('failed'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tileState]);

  if (tileState === 'failed') return <GridRouteMap {...drawing} />;
  return (
    <View style={[StyleSheet.absoluteFill, styles.viewOnly]}>
      <RouteMapView {...throttledDrawing} onTileStateChange={setTileState} />
    </View>
  );
}

const RouteMapView = memo(function RouteMapView(
  props: RouteDrawing & { onTileStateChange: (state: 'loaded') => void },
): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={computeRegion(props)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      toolbarEnabled={false}
      onMapLoaded={() => props.onTileStateChange('loaded')}
    >
      {props.lines.map(({ coordinates, isEstimated }, index) => (
        <Polyline
          key={`line-${index}`}
          coordinates={coordinates.map(convertToLatLng)}
          strokeColor={colors.accent}
          strokeWidth={4}
          lineDashPattern={isEstimated ? [4, 10] : undefined}
        />
      ))}
      {props.markers.map((marker, index) => (
        <Marker
          key={`${marker.kind}-${index}`}
          coordinate={convertToLatLng(marker.coordinate)}
          anchor={{ x: 0.5, y: 0.5 }}
        >
          <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
            <MarkerShape {...marker} x={MARKER_SIZE / 2} y={MARKER_SIZE / 2} />
          </Svg>
        </Marker>
      ))}
    </MapView>
  );
});

/** Android ignores `fitToCoordinates` before the map is ready, so the region is computed. */
function computeRegion(drawing: RouteDrawing): Region {
  const { origin, center, width, height } = getDrawingBounds(drawing);
  const metersPerLngDegree = METERS_PER_DEGREE * getLngScale(origin.lat);
  return {
    latitude: origin.lat - center.y / METERS_PER_DEGREE,
    longitude: origin.lng + center.x / metersPerLngDegree,
    latitudeDelta: (height * REGION_PADDING_FACTOR) / METERS_PER_DEGREE,
    longitudeDelta: (width * REGION_PADDING_FACTOR) / metersPerLngDegree,
  };
}

function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

const styles = StyleSheet.create({
  // The map must not capture the screen's scrolling.
  viewOnly: { pointerEvents: 'none' },
});
