import { achievements } from './achievements';
import { capture } from './capture';
import { common } from './common';
import { dataExport } from './dataExport';
import { dataImport } from './dataImport';
import { entry } from './entry';
import { legal } from './legal';
import { logbook } from './logbook';
import { milestone } from './milestone';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { profile } from './profile';
import { progress } from './progress';
import { sync } from './sync';

export const en = {
  achievements,
  capture,
  common,
  dataExport,
  dataImport,
  entry,
  legal,
  logbook,
  milestone,
  onboarding,
  paywall,
  profile,
  progress,
  sync,
};
