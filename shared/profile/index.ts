export * from './profileSchema';
export * from './setupSteps';
