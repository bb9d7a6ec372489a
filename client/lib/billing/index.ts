export * from './allowance';
export type { PlanStatus } from './planStatus';
