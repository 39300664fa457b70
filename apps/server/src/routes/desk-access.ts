import { EVERY_ROLE, MANAGERS, SUPERVISORS_UP } from '../services/access';

export const ANYONE_READS = { roles: EVERY_ROLE, apiKey: 'read' } as const;
export const REVIEWERS_READ = { roles: SUPERVISORS_UP, apiKey: 'read' } as const;
export const MANAGERS_READ = { roles: MANAGERS, apiKey: 'read' } as const;
export const PLANNERS_WRITE = { roles: MANAGERS, apiKey: 'write' } as const;
