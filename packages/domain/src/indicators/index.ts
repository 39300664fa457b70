export { INDICATOR_SILENCE_MS, judgeCapture, NO_WEIGHT_YET, watchFrame } from './capture';
export type { CaptureRefusal, CaptureVerdict, WeightWatch } from './capture';
export type { FrameReader, IndicatorFrame } from './framer';
export { POLL_AFTER_MS, pollRequest } from './polling';
export { createFrameReader, INDICATOR_PROTOCOLS } from './protocols';
export type { IndicatorProtocol } from './protocols';
export type { IndicatorReading } from './reading';
export { writeRiceLakeFrame } from './rice-lake';
