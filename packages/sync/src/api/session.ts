import type { Profile, SignIn, Site } from '@port-tally/domain';
import type { z } from 'zod';
import type { Live } from './live';

export type Credentials = Omit<SignIn, 'device'>;

export type SessionState =
  | { status: 'restoring' }
  /** The keystore or database would not open. Nothing was changed, and `launch` tries again. */
  | { status: 'storage-fault'; fault: unknown; message: string }
  /** `endedBy` is the server's failure code, when it was the server that ended the sign-in. */
  | { status: 'signed-out'; endedBy: string | null }
  | {
      status: 'signed-in';
      user: Profile;
      sites: Site[];
      /** The device checked the password, and the server has yet to. */
      offline: boolean;
      /** An offline sign-in was restarted. Work is sent, but nothing arrives until `signIn` runs again. */
      passwordNeeded: boolean;
    };

interface DeviceSettings {
  deviceId: string;
  /** What Admin and Movement Trace call this device, while a clerk is signed in. */
  deviceName: string | null;
  serverAddress: string | null;
  /** The last one that signed in, to fill the form with. */
  organisationCode: string;
}

export interface Session {
  state: Live<SessionState>;
  settings: Live<DeviceSettings>;
  /** Takes `host`, `host:port` or an https address. A new address signs the user out. */
  setServerAddress(address: string): Promise<void>;
  /** Asks the server, and checks the password on the device when the server cannot be reached. */
  signIn(credentials: Credentials): Promise<void>;
  /** Works offline. The shift stays open, and unsent work still goes under its author. */
  signOut(): Promise<void>;
}

export interface ServerCall {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | null | undefined>;
  json?: unknown;
  upload?: { bytes: Uint8Array; contentType: string };
  signal?: AbortSignal;
}

/** Calls as the signed-in user. Each rejects with a `RequestFailure`. */
export interface ServerClient {
  request<Reply>(call: ServerCall & { reply: z.ZodType<Reply> }): Promise<Reply>;
  requestBytes(call: ServerCall): Promise<Uint8Array>;
  /** Also for calls whose reply is empty or of no interest. */
  requestText(call: ServerCall): Promise<string>;
}
