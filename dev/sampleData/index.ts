export { createDemoLogbook } from './createDemoLogbook';
export { generateEntries } from './generateEntries';
export { generateMilestones } from './generateMilestones';
