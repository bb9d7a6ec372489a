export * from './draftSchema';
