export * from './entrySchema';
