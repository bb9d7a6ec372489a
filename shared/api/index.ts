export * from './ai';
export * from './auth';
export * from './dataExport';
export * from './errors';
export * from './sync';
