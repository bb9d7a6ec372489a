export { rotateWordsUpright } from './orientation';
export { readPageText } from './readability';
export { estimateRowAngle, rotatePoint, type Point } from './rotation';
