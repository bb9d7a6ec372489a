import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createExpoConfig } from '../../config/expoConfig';

const config = createExpoConfig(process.env, '../../assets');

export default {
  ...config,
  extra: { ...config.extra, devApiPort: process.env.DEV_API_PORT },
} satisfies ExpoConfig;
