export { usePhotoTaking } from './model/use-photo-taking';
export { ScanPhotos } from './ui/ScanPhotos';
