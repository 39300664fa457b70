import { Camera, type PermissionResponse } from 'expo-camera';
import { Linking } from 'react-native';
import type { CameraPermission } from './lens';

function permissionOf({ status }: PermissionResponse): CameraPermission {
  return status === 'undetermined' ? 'undecided' : status;
}

export function cameraPermission(): Promise<CameraPermission> {
  return Camera.getCameraPermissionsAsync().then(permissionOf);
}

export function askForCamera(): Promise<CameraPermission> {
  return Camera.requestCameraPermissionsAsync().then(permissionOf);
}

export const openSettings: (() => void) | null = () => void Linking.openSettings();
