import { isFaultCause } from '../../domain/job/jobStatus';
import type { Clock, Unsubscribe } from '../../platform/ports/common';
import type { Sound, SoundName } from '../../platform/ports/device';
import type { JobController, JobControllerState } from './JobController';

/** A predicted crossing that returns within this time is the same one. */
const CROSSING_REARM_MS = 5000;
/** A fix that worsens further within this time pauses the job, whose alarm replaces this sound. */
const FIX_SOUND_DELAY_MS = 2000;

function getDisengagementSound({
  state,
  pauseCause,
}: JobControllerState): SoundName | null {
  if (isFaultCause(pauseCause)) {
    return 'alarm';
  }
  return state === 'completed' || pauseCause === 'endOfPass' ? 'cue' : null;
}

/** Plays at most one sound for each change of `store`. */
export function startJobAlerts(
  store: JobController['store'],
  { sound, clock }: { sound: Sound; clock: Clock },
): Unsubscribe {
  let crossingTimeMs = -Infinity;
  let fixSoundTimeMs = Infinity;

  function selectSound(
    next: JobControllerState,
    previous: JobControllerState,
  ): SoundName | null {
    const timeMs = clock.getMonotonicTimeMs();
    if (next.state !== 'running') {
      fixSoundTimeMs = Infinity;
      crossingTimeMs = -Infinity;
      if (previous.state === 'running') {
        return getDisengagementSound(next);
      }
      return next.isDisengageUnconfirmed && !previous.isDisengageUnconfirmed
        ? 'alarm'
        : null;
    }
    if (next.isFixDegraded && !previous.isFixDegraded) {
      fixSoundTimeMs = timeMs + FIX_SOUND_DELAY_MS;
    }
    if (next.guidance?.predictedCrossing) {
      const isNewCrossing = timeMs - crossingTimeMs > CROSSING_REARM_MS;
      crossingTimeMs = timeMs;
      if (isNewCrossing) {
        return 'alarm';
      }
    }
    if (timeMs >= fixSoundTimeMs) {
      fixSoundTimeMs = Infinity;
      return 'cue';
    }
    const cueKind = next.guidance?.cue?.kind;
    return cueKind && cueKind !== previous.guidance?.cue?.kind ? 'cue' : null;
  }

  return store.subscribe((next, previous) => {
    const soundName = selectSound(next, previous);
    if (soundName) {
      sound.playSound(soundName);
    }
  });
}
