import { getCommand } from './admin/commands';
import { runCommand } from './command';
import { parseEnv, storageEnvSchema } from './env';
import { createLogger } from './http/logger';
import { closeStorage, openStorage } from './storage';

runCommand(async () => {
  const [name, ...commandArguments] = process.argv.slice(2);
  const command = getCommand(name, commandArguments.length);
  const env = parseEnv(storageEnvSchema);
  const logger = createLogger('warn', process.stderr);
  const storage = await openStorage(env.DATABASE_URL, env.MASTER_KEYS, logger);
  try {
    console.log(await command.run(storage, ...commandArguments));
  } finally {
    await closeStorage(storage);
  }
});
