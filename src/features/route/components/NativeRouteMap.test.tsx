import { createTestFormatter } from '@test/fixtures';
import { createTestServices } from '@test/test-phone';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FormatterContext } from '@/i18n/formatter-context';
import { ServicesContext } from '@/services/services-context';
import { LIGHT_COLORS } from '@/theme/colors';
import { ThemeContext } from '@/theme/theme-context';

import { GridRouteMap } from './GridRouteMap';
import { createNativeRouteMap } from './NativeRouteMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const coordinates = [
  { lat: 37, lng: 127 },
  { lat: 38, lng: 128 },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function renderMap({ os = 'android', hasGoogleMapsKey = true, isOnline = true }) {
  jest.replaceProperty(Platform, 'OS', os);
  const RouteMap = createNativeRouteMap({ hasGoogleMapsKey });
  render(
    <ServicesContext value={createTestServices(undefined, { isOnline }).services}>
      <ThemeContext value={{ colors: LIGHT_COLORS, isDark: false }}>
        <FormatterContext value={createTestFormatter()}>
          <RouteMap
            lines={[{ coordinates, isEstimated: false }]}
            markers={[{ kind: 'start', coordinate: coordinates[0] }]}
          />
        </FormatterContext>
      </ThemeContext>
    </ServicesContext>,
  );
}

const isGridShown = () => screen.UNSAFE_queryByType(GridRouteMap) !== null;
const passTileTimeout = () => act(() => jest.advanceTimersByTime(10_000));

it('centres the map on the route', () => {
  renderMap({});
  expect(screen.UNSAFE_getByType('MapView').props.region).toMatchObject({
    latitude: expect.closeTo(37.5),
    longitude: expect.closeTo(127.5),
  });
});

it('shows the grid offline', () => {
  renderMap({ isOnline: false });
  expect(isGridShown()).toBe(true);
});

it('shows the grid on Android without a maps key', () => {
  renderMap({ hasGoogleMapsKey: false });
  expect(isGridShown()).toBe(true);
});

it('shows the grid when Android’s tiles do not load', () => {
  renderMap({});
  passTileTimeout();
  expect(isGridShown()).toBe(true);
});

it('keeps the map once Android’s tiles have loaded', () => {
  renderMap({});
  fireEvent(screen.UNSAFE_getByType('MapView'), 'mapLoaded');
  passTileTimeout();
  expect(isGridShown()).toBe(false);
});

it('keeps Apple Maps, which needs no key and reports no loading', () => {
  renderMap({ os: 'ios', hasGoogleMapsKey: false });
  passTileTimeout();
  expect(isGridShown()).toBe(false);
});
