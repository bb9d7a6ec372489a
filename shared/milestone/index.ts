export * from './milestoneSchema';
