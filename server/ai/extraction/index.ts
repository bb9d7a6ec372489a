export * from './extractDraft';
