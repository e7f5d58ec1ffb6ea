import { type CSSProperties, type ReactNode, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';

import { HOUR_MS } from '@/lib/dates';

import type { PreviewControls } from './preview-controls';

const MIN_PANEL_WINDOW_WIDTH = 760;

/** In a wide window, shows the app at a phone's size beside the simulated phone's controls. */
export function PreviewFrame({
  controls,
  children,
}: {
  controls: PreviewControls;
  children: ReactNode;
}): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  return (
    <div style={{ ...STYLES.page, ...(isWide && STYLES.widePage) }}>
      <div style={{ ...STYLES.app, ...(isWide && STYLES.phone) }}>{children}</div>
      {isWide && <ControlPanel controls={controls} />}
    </div>
  );
}

function ControlPanel({ controls }: { controls: PreviewControls }): ReactNode {
  const { device, vehicle, updateDevice } = controls;
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const { mode } = useSyncExternalStore(vehicle.subscribe, vehicle.getState);
  const actions = {
    'Drive for 30 minutes': () => controls.fastForward({ durationSeconds: 1800, speedMps: 17 }),
    'Park for 20 minutes': () => controls.fastForward({ durationSeconds: 1200, speedMps: 0 }),
    'Tunnel for 5 minutes': () =>
      controls.fastForward({ durationSeconds: 300, speedMps: 17, hasSignal: false }),
    'Skip 25 hours': () => controls.advanceClock(25 * HOUR_MS),
    'Reset the clock': () => updateDevice({ clockOffsetMs: 0 }),
  };
  return (
    <aside style={STYLES.panel}>
      <b>Simulated phone</b>
      <Select
        label="Network"
        value={state.isOnline ? 'online' : 'offline'}
        values={['online', 'offline']}
        onChange={(value) => updateDevice({ isOnline: value === 'online' })}
      />
      <Select
        label="Location"
        value={state.locationAccess}
        values={['undetermined', 'granted', 'denied', 'approximate', 'servicesOff']}
        onChange={(locationAccess) => updateDevice({ locationAccess })}
      />
      <Select
        label="Vehicle"
        value={mode}
        values={['driving', 'parked', 'noSignal']}
        onChange={(value) => vehicle.updateState({ mode: value })}
      />
      <Select
        label="Storage"
        value={state.storage}
        values={['ok', 'full', 'unreadable', 'stalled']}
        onChange={(storage) => updateDevice({ storage })}
      />
      {Object.entries(actions).map(([label, runAction]) => (
        <button key={label} onClick={() => void runAction()}>
          {label}
        </button>
      ))}
      <span>Reload the page to force-quit the app.</span>
    </aside>
  );
}

function Select<Value extends string>(props: {
  label: string;
  value: Value;
  values: Value[];
  onChange: (value: Value) => void;
}): ReactNode {
  return (
    <label style={STYLES.field}>
      {props.label}
      <select value={props.value} onChange={(event) => props.onChange(event.target.value as Value)}>
        {props.values.map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

const STYLES = {
  page: { display: 'flex', flex: 1, minWidth: 0 },
  widePage: { alignItems: 'center', justifyContent: 'center', gap: 32, background: '#3D4859' },
  app: { display: 'flex', flex: 1, minWidth: 0, position: 'relative', overflow: 'hidden' },
  phone: { flex: 'none', width: 390, height: 'min(844px, 100%)', borderRadius: 24 },
  panel: { display: 'grid', gap: 10, width: 230, color: 'white', font: '14px system-ui' },
  field: { display: 'flex', justifyContent: 'space-between' },
} satisfies Record<string, CSSProperties>;
