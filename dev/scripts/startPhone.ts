import path from 'node:path';
import { DEMO_EMAIL } from '@dev/demoEmail';
import { printSignInCode, startDevServer } from '@dev/server/devServer';
import { runCommand } from '@server/command';
import { REPOSITORY_ROOT } from '../../scripts/expoCli';
import { runMetro } from './metroServer';
import { requireFreePort } from './ports';

runCommand(async () => {
  const metroPort = await requireFreePort('METRO_PORT');
  const apiServer = await startDevServer({
    host: '0.0.0.0',
    port: await requireFreePort('PORT'),
    hasDemoAccount: true,
    onSignInCode: printSignInCode,
  });
  console.log(`The dev API is open to the local network on port ${apiServer.port}.`);
  console.log(`Demo account: ${DEMO_EMAIL}. Sign-in codes appear here.`);
  await runMetro(
    {
      projectDirectory: path.join(REPOSITORY_ROOT, 'dev/phone'),
      startArguments: ['--dev-client', '--lan', '--port', String(metroPort)],
      environment: { DEV_API_PORT: String(apiServer.port) },
    },
    apiServer,
  );
});
