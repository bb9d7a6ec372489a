export * from './normalizeText';
export * from './ocrConfusions';
export * from './typography';
