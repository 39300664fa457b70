export * from './dashboard';
export * from './demo';
export * from './events';
export * from './manifest-revision';
export * from './planning';
export * from './reports';
