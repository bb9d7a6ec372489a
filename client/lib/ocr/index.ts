export { isReadablePage } from './readability';
export { rebuildPageText } from './pageText';
