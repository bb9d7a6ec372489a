import { DEMO_EMAIL } from '@dev/demoEmail';
import { registerShutdown, runCommand } from '@server/command';
import { printSignInCode, startDevServer } from './devServer';

runCommand(async () => {
  const server = await startDevServer({
    port: Number(process.env.PORT || 3000),
    hasDemoAccount: true,
    onSignInCode: printSignInCode,
  });
  registerShutdown(server.close);
  console.log(`Dev API: ${server.url}\nDemo account: ${DEMO_EMAIL}`);
});
