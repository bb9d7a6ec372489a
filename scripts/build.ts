import { runCommand } from '@server/command';
import { readBuildSettings } from '../config/buildSettings';
import { buildApp, buildServer } from './bundles';

runCommand(async () => {
  // The Expo CLI checks the settings too, but it does not run when the export is up to date.
  readBuildSettings(process.env);
  await buildServer();
  console.log('Built the server in dist/server. Bundling the app for iOS and Android…');
  await buildApp();
  console.log('Built the app in dist/app.');
});
