export { BarcodeCamera } from './BarcodeCamera';
export { photoUri } from './photo';
export { PhotoCamera, type PhotoCameraHandle } from './PhotoCamera';
export { useCameraAccess } from './use-camera-access';
export { useCameraAwake } from './use-camera-awake';
