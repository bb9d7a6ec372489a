export * from './profileSchema';
