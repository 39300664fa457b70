import { Asset } from 'expo-asset';

/** Makes one player, and returns the way to play it from the start. */
export function loadSound(sound: number): () => Promise<void> {
  const player = new Audio(Asset.fromModule(sound).uri);
  return async () => {
    // A sound first asked for in a dead zone.
    if (player.error) player.load();
    // One that has ended rewinds by itself.
    if (!player.paused) player.currentTime = 0;
    await player.play();
  };
}

export async function vibrate(pulses: number[]): Promise<void> {
  navigator.vibrate(pulses);
}
