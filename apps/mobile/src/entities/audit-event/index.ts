export { lookOfMark } from './event-look';
export { EventStep } from './EventStep';
export { foldPhotos } from './fold-photos';
