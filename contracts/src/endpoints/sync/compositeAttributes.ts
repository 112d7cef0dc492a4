// Attributes that are sent whole, but whose parts have version vectors of their own.
import {
  MAX_PRESET_COUNT,
  type ControlSettings,
  type WorkPreset,
} from '../../records/machine';
import { areValuesEqual, type Attributes } from './attributes';
import type { VectorOrder } from './versionVectors';

interface CompositeAttribute {
  /** Returns the parts by group name, which is `<attribute>.<part>`. */
  splitValue(value: unknown): Attributes;
  joinParts(parts: unknown[]): unknown;
}

const COMPOSITE_ATTRIBUTES = new Map<string, CompositeAttribute>([
  [
    'presets',
    {
      splitValue: (presets: WorkPreset[]) =>
        Object.fromEntries(
          presets.map(preset => [`presets.${preset.id}`, preset]),
        ),
      joinParts: presets => presets.slice(0, MAX_PRESET_COUNT),
    },
  ],
  [
    // `syncedToTerminal` changes without an edit of the values, and is unknown after a merge.
    'settings',
    {
      splitValue: (settings: ControlSettings) => ({
        'settings.values': { ...settings, syncedToTerminal: false },
      }),
      joinParts: ([settings]) => settings,
    },
  ],
]);

/** Returns the attribute that `group` versions a part of, or else `group`. */
export function getOwnerGroup(group: string): string {
  return group.split('.')[0];
}

/** Returns the groups of the parts that differ between two values of attribute `name`. */
export function listChangedPartGroups(
  name: string,
  value: unknown,
  otherValue: unknown,
): string[] {
  const [parts, otherParts] = [value, otherValue].map(
    whole => COMPOSITE_ATTRIBUTES.get(name)?.splitValue(whole) ?? {},
  );
  return Object.keys({ ...parts, ...otherParts }).filter(
    group => !areValuesEqual(parts[group], otherParts[group]),
  );
}

/**
 * Returns `incoming` with the parts that only `current` has edited.
 * `compareGroup` tells how the incoming vector of a part relates to the current one.
 */
export function mergeConcurrentValues(
  name: string,
  current: unknown,
  incoming: unknown,
  compareGroup: (group: string) => VectorOrder,
): unknown {
  const attribute = COMPOSITE_ATTRIBUTES.get(name);
  if (!attribute) {
    return incoming;
  }
  const [currentParts, incomingParts] = [current, incoming].map(
    attribute.splitValue,
  );
  const parts = Object.entries({ ...currentParts, ...incomingParts }).map(
    ([group, part]) => {
      switch (compareGroup(group)) {
        case 'older':
          return currentParts[group];
        case 'newer':
          return incomingParts[group];
        default:
          return part;
      }
    },
  );
  return attribute.joinParts(parts.filter(part => part !== undefined));
}
