export * from './matching';
export * from './progressSchema';
export * from './streaks';
