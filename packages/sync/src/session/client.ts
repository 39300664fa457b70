import type { ServerClient } from '../api/session';
import { parseReply } from '../net/replies';
import type { Transport } from '../net/transport';
import type { Access } from './access';

/** What a deadline allows for when the reply is a photo or an export. */
const FILE_BYTES = 500_000;

export function createClient(access: Access, transport: Transport): ServerClient {
  return {
    request: async (call) => parseReply(call.reply, await access.call((to) => transport.text(to, call))),
    requestBytes: (call) => access.call((to) => transport.bytes(to, { ...call, expectedBytes: FILE_BYTES })),
    requestText: (call) => access.call((to) => transport.text(to, { ...call, expectedBytes: FILE_BYTES })),
  };
}
