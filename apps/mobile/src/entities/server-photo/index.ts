export { PhotoViewer } from './PhotoViewer';
export { ServerPhotos } from './ServerPhotos';
