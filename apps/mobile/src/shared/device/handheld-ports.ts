import type { HandheldPorts } from '@port-tally/sync';
import { clock } from './clock';
import { conditions } from './conditions';
import { hardware } from './hardware';
import { random } from './random';
import { ruggedHandheld } from './rugged-handheld';
import { secrets } from './secrets';
import { databaseFile } from './storage/database-file';
import { databaseOpener } from './storage/keyed-database';
import { photoShelf } from './storage/photo-shelf';
import { sealedPhotos } from './storage/sealed-photos';

/** This device, as the store sees it. Nothing is opened until `openDatabase` is called. */
export const handheldPorts: HandheldPorts = {
  openDatabase: databaseOpener({ file: databaseFile, secrets, random }),
  secrets,
  photos: sealedPhotos(photoShelf, secrets),
  clock,
  conditions,
  random,
  hardware,
  stretchPassword: ruggedHandheld?.scrypt.bind(ruggedHandheld),
};
