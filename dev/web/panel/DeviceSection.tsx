import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { computeDestination } from '../../../src/domain/geodesy/geodesic';
import type { PermissionName } from '../../../src/platform/ports/device';
import type { DeviceStore } from '../simulatedDevice';
import { Checkbox } from './Checkbox';

const WALK_HEADINGS_DEG = { north: 0, east: 90, south: 180, west: 270 };
const WALK_STEP_M = 5;
const VISIBLE_EVENT_COUNT = 6;

export function DeviceSection({ store }: { store: DeviceStore }): ReactElement {
  const state = useStore(store);
  const { batteryPercent, permissions, position } = state;
  return (
    <section>
      <h2>Phone</h2>
      <label>
        Battery {batteryPercent === null ? 'unknown' : `${batteryPercent}%`}
        <input
          type="range"
          value={batteryPercent ?? 0}
          onChange={({ target }) =>
            store.setState({ batteryPercent: target.valueAsNumber })
          }
        />
      </label>
      {[85, 20, 5, null].map(percent => (
        <button
          key={percent}
          onClick={() => store.setState({ batteryPercent: percent })}
        >
          {percent === null ? 'Unknown' : `${percent}%`}
        </button>
      ))}
      {(Object.keys(permissions) as PermissionName[]).map(name => (
        <Checkbox
          key={name}
          label={`Permission: ${name}`}
          isChecked={permissions[name]}
          onChange={isGranted =>
            store.setState({
              permissions: { ...permissions, [name]: isGranted },
            })
          }
        />
      ))}
      <Checkbox
        label="Storage full"
        isChecked={state.isStorageFull}
        onChange={isStorageFull => store.setState({ isStorageFull })}
      />
      <div>Walk {WALK_STEP_M} m:</div>
      {Object.entries(WALK_HEADINGS_DEG).map(([direction, headingDeg]) => (
        <button
          key={direction}
          onClick={() =>
            store.setState({
              position: {
                ...position,
                ...computeDestination(position, headingDeg, WALK_STEP_M),
              },
            })
          }
        >
          {direction}
        </button>
      ))}
      <div>
        Screen kept awake: {state.isKeptAwake ? 'yes' : 'no'}. Foreground
        service: {state.isForegroundServiceRunning ? 'yes' : 'no'}.
      </div>
      <ul>
        {state.events.slice(-VISIBLE_EVENT_COUNT).map((event, index) => (
          <li key={index}>
            {event.kind}: {event.detail}
          </li>
        ))}
      </ul>
    </section>
  );
}
