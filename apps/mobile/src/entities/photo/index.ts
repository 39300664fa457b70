export { PhotoCapture } from './PhotoCapture';
export { PhotoStrip } from './PhotoStrip';
