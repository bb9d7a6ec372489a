export * from './allowance';
export { getPlanStatus } from './planStatus';
