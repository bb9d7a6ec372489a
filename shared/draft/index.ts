export * from './draftSchema';
export * from './resolveRole';
