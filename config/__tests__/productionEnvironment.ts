import easConfig from '../../eas.json';

export const PRODUCTION_ENVIRONMENT = {
  ...easConfig.build.production.env,
  API_URL: 'https://api.example.test',
  COMPANY_NAME: 'Príklad s.r.o.',
  COMPANY_ADDRESS: 'Hlavná 1, Košice',
  COMPANY_EMAIL: 'privacy@example.test',
};
