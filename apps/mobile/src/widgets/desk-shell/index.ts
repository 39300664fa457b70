export { DeskShell } from './DeskShell';
