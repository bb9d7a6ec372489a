export { createDemoLogbook, type DemoLogbook } from './createDemoLogbook';
export { generateEntries } from './generateEntries';
export { generateMilestones } from './generateMilestones';
