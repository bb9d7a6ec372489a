export * from './formValues';
export * from './keywords';
