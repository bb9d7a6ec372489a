import { createEmail } from '@dev/testing/testAccounts';
import type { TestServer } from '@dev/testing/testServer';
import {
  createDevice,
  createEntry,
  createMilestone,
  getTimestamp,
  refreshTokens,
  requestCode,
  verifyCode,
} from './testClient';

const PRIVATE_TEXT = {
  procedure: 'Cholecystektómia',
  losingProcedure: 'Hemikolektómia',
  diagnosis: 'Zápal žlčníka',
  name: 'Horváthová',
  milestoneName: 'Žlčové cesty',
};

/** Takes a new account through the API until every table has a row of it. */
export async function populateAccount(server: TestServer) {
  const { procedure, losingProcedure, diagnosis, name, milestoneName } = PRIVATE_TEXT;
  const email = createEmail();
  const code = await requestCode(server, email);
  const { body: session } = await verifyCode(server.url, email, code).expect(200);
  const { body: tokens } = await refreshTokens(server.url, session.refreshToken).expect(200);
  const phone = createDevice(server.url, tokens.accessToken);

  const entry = createEntry({ procedure, diagnosis, operatorName: name });
  const milestone = createMilestone({ name: milestoneName });
  await phone.sync({
    entries: [entry],
    milestones: [milestone],
    badges: [
      { code: 'milestone', milestoneId: milestone.id, milestoneName, earnedAt: getTimestamp(0) },
    ],
    profile: { displayName: name, locale: 'sk' },
    progress: { xp: 115 },
  });
  await createDevice(server.url, tokens.accessToken).sync({
    entries: [{ ...entry, procedure: losingProcedure }],
  });
  await phone.http
    .post('/ai/scan')
    .send({ text: `Výkon: ${procedure}\nDiagnóza: ${diagnosis}` })
    .expect(200);
  await phone.http.post('/entitlement/trial').expect(200);
  const unusedCode = await requestCode(server, email);

  return {
    ...phone,
    ...tokens,
    user: session.user,
    entry,
    milestone,
    codes: [code, unusedCode],
    secrets: [
      ...Object.values(PRIVATE_TEXT),
      email,
      session.accessToken,
      session.refreshToken,
      ...Object.values(tokens),
    ],
  };
}
