import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

/** Makes one player, and returns the way to play it from the start. */
export function loadSound(sound: number): () => Promise<void> {
  const player = createAudioPlayer(sound, { keepAudioSessionActive: true });
  // Mixing needs no audio focus, so a push-to-talk call neither silences the beep nor is cut by it.
  void Promise.allSettled([
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
  ]);
  return async () => {
    const rewound = player.seekTo(0);
    // Android runs the two in order. Waiting there would put the beep behind the next screen's drawing.
    if (Platform.OS !== 'android') await rewound;
    player.play();
    await rewound;
  };
}

export async function vibrate(pulses: number[]): Promise<void> {
  // Android's pattern starts with a wait. Its haptic taps are too faint for gloves.
  if (Platform.OS === 'android') return Vibration.vibrate([0, ...pulses]);
  // iOS gives no say over a pulse's length, so the rhythm is tapped out.
  for (const [step, ms] of pulses.entries()) {
    if (step % 2 === 0) await impactAsync(ImpactFeedbackStyle.Heavy);
    await new Promise((resume) => setTimeout(resume, ms));
  }
}
