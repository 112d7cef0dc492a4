import type { Vibration } from 'react-native';
import type SoundPlayer from 'react-native-sound';
import type { Sound, SoundName } from '../ports/device';

const VIBRATION_DURATIONS_MS: Record<SoundName, number> = {
  alarm: 1000,
  cue: 200,
};

export function createSound(
  Player: typeof SoundPlayer,
  vibration: Pick<typeof Vibration, 'vibrate'>,
): Sound {
  // Android's alarm stream plays in silent mode. iOS has no such category, and AppDelegate sets its own.
  Player.setCategory('Alarm', true);
  return {
    playSound(name) {
      // On iOS, a player that is kept plays again after each phone call or change of audio route.
      const player = new Player(`${name}.wav`, Player.MAIN_BUNDLE, () => {
        player.play(() => player.release());
      });
      vibration.vibrate(VIBRATION_DURATIONS_MS[name]);
    },
  };
}
