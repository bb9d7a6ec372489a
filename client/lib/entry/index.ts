export * from './describeEntry';
