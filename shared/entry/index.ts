export * from './entrySchema';
export * from './roles';
