export type RequestFailureKind =
  /** The device is on no network, so nothing was tried. */
  | 'no-network'
  /** No connection. Browsers report a bad certificate this way too. */
  | 'unreachable'
  | 'untrusted-certificate'
  /** No connection, and the device's clock is too wrong for any certificate to pass. */
  | 'wrong-clock'
  /** A 5xx, a 429 or our own deadline. */
  | 'unavailable'
  /** The server said no, and `code` says why. */
  | 'refused'
  /** An answer that is not our server's, such as a captive portal's page. */
  | 'invalid';

/** What the server said with a failure. `body` keeps any further fields, such as row errors. */
export interface FailureReply {
  status: number;
  code: string;
  message: string;
  body: unknown;
}

export class RequestFailure extends Error {
  override name = 'RequestFailure';
  readonly kind: RequestFailureKind;
  readonly status: number | null;
  readonly code: string | null;
  readonly body: unknown;

  constructor(kind: RequestFailureKind, reply?: FailureReply) {
    super(reply?.message ?? `The request failed: ${kind}.`);
    this.kind = kind;
    this.status = reply?.status ?? null;
    this.code = reply?.code ?? null;
    this.body = reply?.body;
  }
}

export type DeviceRefusalCode =
  | 'address-invalid'
  | 'address-not-https'
  | 'address-missing'
  | 'bad-credentials'
  | 'account-disabled'
  | 'licence-inactive'
  | 'device-revoked'
  | 'first-sign-in-needs-network'
  | 'offline-sign-in-expired'
  | 'offline-sign-in-locked'
  | 'not-signed-in'
  | 'not-saved'
  | 'invalid-input'
  | 'unknown-record'
  | 'no-open-shift'
  | 'shift-already-open'
  | 'site-not-assigned'
  | 'voyage-closed'
  | 'needs-supervisor'
  | 'too-many-photos'
  | 'photo-too-large'
  | 'photo-required'
  | 'hold-needs-release';

/** The handheld itself said no, and stored nothing. `cause` holds any failure behind it. */
export class DeviceRefusal extends Error {
  override name = 'DeviceRefusal';
  readonly code: DeviceRefusalCode;

  constructor(code: DeviceRefusalCode, cause?: unknown) {
    super(`The handheld refused: ${code}.`, { cause });
    this.code = code;
  }
}
