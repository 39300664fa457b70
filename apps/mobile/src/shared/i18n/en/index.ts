import { admin } from './admin';
import { common } from './common';
import { dashboard } from './dashboard';
import { device } from './device';
import { drivers } from './drivers';
import { handover } from './handover';
import { incidents } from './incidents';
import { photos } from './photos';
import { power } from './power';
import { privacy } from './privacy';
import { queue } from './queue';
import { review } from './review';
import { scanning } from './scanning';
import { settings } from './settings';
import { shift } from './shift';
import { signIn } from './sign-in';
import { tally } from './tally';
import { trace } from './trace';
import { voyage } from './voyage';
import { weighing } from './weighing';
import { witnessing } from './witnessing';

export const en = {
  admin,
  common,
  dashboard,
  device,
  drivers,
  handover,
  incidents,
  photos,
  power,
  privacy,
  queue,
  review,
  scanning,
  settings,
  shift,
  signIn,
  tally,
  trace,
  voyage,
  weighing,
  witnessing,
} as const;
