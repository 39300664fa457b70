type StorageFaultReason =
  'keyMissing' | 'keyWrong' | 'keystoreFailed' | 'cipherMissing' | 'openElsewhere' | 'unsupported';

/** The device's store cannot be opened. Nothing in it was changed, and opening again is safe. */
export class StorageFault extends Error {
  override readonly name = 'StorageFault';
  readonly reason: StorageFaultReason;

  constructor(reason: StorageFaultReason, cause?: unknown) {
    super(`The device store cannot be opened: ${reason}`, { cause });
    this.reason = reason;
  }
}
