import { registerShutdown, runCommand } from '@server/command';
import { printSignInCode, startDevServer } from './devServer';

runCommand(async () => {
  const server = await startDevServer({
    port: Number(process.env.PORT || 3000),
    onSignInCode: printSignInCode,
  });
  registerShutdown(server.close);
  console.log(`Dev API: ${server.url}`);
});
