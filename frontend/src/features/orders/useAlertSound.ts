import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useCallback, useEffect } from 'react';

import alertSound from './alert.wav';
import { playWarningHaptic } from '../../services/haptics';

/** Returns a function that plays the chime and haptic of work that needs an answer. */
export function useAlertSound(): () => void {
  const player = useAudioPlayer(alertSound);

  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  }, []);

  return useCallback(() => {
    playWarningHaptic();
    // A player stays at the end of the sound after playback.
    void player.seekTo(0);
    player.play();
  }, [player]);
}
