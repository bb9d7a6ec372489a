// Lets the Expo CLI load the TypeScript modules below.
import 'tsx/cjs';
import { createExpoConfig } from './config/expoConfig';

export default createExpoConfig(process.env, './assets');
