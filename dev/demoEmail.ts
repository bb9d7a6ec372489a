/** The address of the seeded demo account. It signs in with an emailed code like any other. */
export const DEMO_EMAIL = 'demo@sutura.test';
