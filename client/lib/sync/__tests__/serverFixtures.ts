import { NOW } from '@/lib/db/__tests__/fixtures';
import { dumpDatabase, restoreDatabase } from '@dev/testing/databaseDump';
import { registerTestServer } from '@dev/testing/suiteServer';
import { completeRestore } from '@server/admin/restore';

/** Returns a server for the enclosing suite. Its clock stands at NOW until advanced. */
export function setUpServer() {
  return registerTestServer({ overrides: { getNow: () => NOW } });
}

/** Returns a function that restores the server to its current state and signs `devices` in again. */
export async function createBackup(server, devices = []) {
  const { database } = server.dependencies;
  const dump = await dumpDatabase(database);
  return async ({ changesEpoch = true } = {}) => {
    await restoreDatabase(database, dump);
    if (changesEpoch) await completeRestore(database, []);
    for (const device of devices) await device.signIn(server);
  };
}
