import type { RouteRecorder } from '@/features/route/route-recorder';
import { SECOND_MS } from '@/lib/dates';
import { createStore, type Store } from '@/lib/store';

import { DEV_PORTS } from '../ports';
import {
  createSimulatedDevice,
  type DeviceState,
  type SimulatedDevice,
} from '../stand-ins/simulated-device';
import { createDriveSimulator, DEPOT, type DriveLeg } from '../stand-ins/simulated-drive';

const DRIVING_SPEED_MPS = 17;

export type VehicleMode = 'driving' | 'parked' | 'noSignal';

export interface PreviewSettings {
  apiPort: number;
  printerPort: number;
  vehicleMode: VehicleMode;
}

/** What the side panel and the end-to-end tests control. */
export interface PreviewControls {
  device: SimulatedDevice;
  vehicle: Store<{ mode: VehicleMode }>;
  /** Changes the device, then tells the app that it has returned to the foreground. */
  updateDevice(changes: Partial<DeviceState>): void;
  advanceClock(durationMs: number): void;
  /** Moves the vehicle and the clock at once. Without `hasSignal`, no fix is delivered. */
  fastForward(leg: Omit<DriveLeg, 'startTime'> & { hasSignal?: boolean }): Promise<void>;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

function loadJson<Value>(key: string): Partial<Value> {
  return JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<Value>;
}

export function loadPreviewSettings(): PreviewSettings {
  return {
    apiPort: DEV_PORTS.api,
    printerPort: DEV_PORTS.printer,
    vehicleMode: 'driving',
    ...loadJson<PreviewSettings>('preview-settings'),
  };
}

/** The device survives a reload. Its location updates do not, as after a force-quit. */
export function loadPreviewDevice(): SimulatedDevice {
  const device = createSimulatedDevice({
    ...loadJson<DeviceState>('preview-device'),
    isUpdatingLocation: false,
  });
  device.subscribe((state) => localStorage.setItem('preview-device', JSON.stringify(state)));
  return device;
}

export function createPreviewControls(
  device: SimulatedDevice,
  recorder: RouteRecorder,
  settings: PreviewSettings,
): PreviewControls {
  const vehicle = createStore({ mode: settings.vehicleMode });
  const simulateDrive = createDriveSimulator('preview', {
    ...DEPOT,
    ...loadJson('preview-position'),
  });

  async function runLeg(leg: DriveLeg, hasSignal: boolean): Promise<void> {
    const fixes = simulateDrive(leg);
    localStorage.setItem('preview-position', JSON.stringify(fixes.at(-1) ?? {}));
    const { isUpdatingLocation, locationAccess } = device.getState();
    if (hasSignal && isUpdatingLocation && locationAccess === 'granted')
      await recorder.handleFixes(fixes);
  }

  function updateDevice(changes: Partial<DeviceState>): void {
    device.updateState(changes);
    document.dispatchEvent(new Event('visibilitychange'));
  }

  const advanceClock = (durationMs: number): void =>
    updateDevice({ clockOffsetMs: device.getState().clockOffsetMs + durationMs });

  setInterval(() => {
    const { mode } = vehicle.getState();
    if (mode === 'noSignal' || !device.getState().isUpdatingLocation) return;
    const startTime = device.clock.getTime() - SECOND_MS;
    void runLeg(
      { startTime, durationSeconds: 1, speedMps: mode === 'driving' ? DRIVING_SPEED_MPS : 0 },
      true,
    );
  }, SECOND_MS);

  return {
    device,
    vehicle,
    updateDevice,
    advanceClock,
    async fastForward({ hasSignal = true, ...leg }) {
      const startTime = device.clock.getTime();
      const delivery = runLeg({ ...leg, startTime }, hasSignal);
      device.setTime(startTime + leg.durationSeconds * SECOND_MS);
      await delivery;
      updateDevice({});
    },
  };
}
