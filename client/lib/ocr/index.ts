export { rotateWordsUpright } from './orientation';
export { isReadablePage } from './readability';
export { rebuildPageText } from './pageText';
export { estimateRowAngle, rotatePoint, type Point } from './rotation';
