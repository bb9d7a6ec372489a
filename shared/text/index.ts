export * from './normalizeText';
export * from './ocrConfusions';
