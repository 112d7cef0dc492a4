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
  isAndroid: boolean,
): Sound {
  // Both categories play in silent mode. Android reads the category when a player loads.
  Player.setCategory(isAndroid ? 'Alarm' : 'Playback', true);
  const players: Record<SoundName, SoundPlayer> = {
    alarm: new Player('alarm.wav', Player.MAIN_BUNDLE),
    cue: new Player('cue.wav', Player.MAIN_BUNDLE),
  };
  return {
    playSound(name) {
      players[name].play();
      vibration.vibrate(VIBRATION_DURATIONS_MS[name]);
    },
  };
}
