export { generateEntries } from './generateEntries';
export { generateMilestones } from './generateMilestones';
