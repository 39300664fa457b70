export * from './codes';
export * from './indicators';
