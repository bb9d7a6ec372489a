export * from './badges';
export * from './completion';
export * from './forecast';
export * from './matching';
export * from './progressSchema';
export * from './streaks';
export * from './timeline';
export * from './xp';
