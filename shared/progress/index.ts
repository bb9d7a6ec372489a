export * from './progressSchema';
