import type { CameraPermission } from './lens';

export async function cameraPermission(): Promise<CameraPermission> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'prompt' ? 'undecided' : state;
}

/** Rejects when the user refuses, or there is no camera. */
export async function askForCamera(): Promise<CameraPermission> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: true });
  stream.getTracks().forEach((track) => track.stop());
  return 'granted';
}

export const openSettings = null;
