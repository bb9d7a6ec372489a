import path from 'node:path';
import { createTaskRunner } from '@server/ai/taskRunner';

/** Its worker thread loads the TypeScript source, where the release server loads a bundle. */
export const sourceTaskRunner = createTaskRunner({
  filename: path.resolve('server/ai/extractionTasks.ts'),
  execArgv: ['--require', 'tsx/cjs'],
});
