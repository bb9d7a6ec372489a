export * from './createExportFile';
export * from './types';
export { getExportSelection, type ExportSelection } from './readLogbook';
