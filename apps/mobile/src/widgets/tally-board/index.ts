export { StatusStrip } from './StatusStrip';
export { TallyBoard } from './TallyBoard';
