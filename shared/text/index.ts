export * from './normalizeText';
export * from './ocrConfusions';
export * from './spacing';
export * from './typography';
