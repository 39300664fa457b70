export { goBack } from './FrameHeader';
export { ScreenFrame } from './ScreenFrame';
