export { CameraPane, type LiveCamera, Pane, PaneMessage } from './CameraPane';
export { LabelReader } from './LabelReader';
