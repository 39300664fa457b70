import duplicate from '../../../../assets/sounds/duplicate.wav';
import error from '../../../../assets/sounds/error.wav';
import hold from '../../../../assets/sounds/hold.wav';
import success from '../../../../assets/sounds/success.wav';
import unmanifested from '../../../../assets/sounds/unmanifested.wav';

/** `pulses` are milliseconds on, off, on and so forth: long enough to feel through a glove. */
export const OUTCOMES = {
  success: { sound: success, pulses: [150] },
  duplicate: { sound: duplicate, pulses: [120, 100, 120] },
  unmanifested: { sound: unmanifested, pulses: [100, 80, 100, 80, 350] },
  hold: { sound: hold, pulses: [400, 120, 400, 120, 400] },
  error: { sound: error, pulses: [800] },
};

export type Outcome = keyof typeof OUTCOMES;
