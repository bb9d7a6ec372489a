export { exportPreview as default } from '@dev/testing/exportedPreview';
