import { roleSchema } from '@port-tally/domain';

export const ANY_USER = { roles: roleSchema.options } as const;
export const MANAGERS_ONLY = { roles: ['manager'] } as const;
export const ADMINS_ONLY = { ...MANAGERS_ONLY, admin: true } as const;
export const AUTHORS_UPLOAD = { ...ANY_USER, upload: true } as const;

// These take an API key too.
export const ANYONE_READS = { ...ANY_USER, apiKey: 'read' } as const;
export const REVIEWERS_READ = { roles: ['supervisor', 'manager'], apiKey: 'read' } as const;
export const MANAGERS_READ = { ...MANAGERS_ONLY, apiKey: 'read' } as const;
export const MANAGERS_WRITE = { ...MANAGERS_ONLY, apiKey: 'write' } as const;
