import { Mutex } from 'async-mutex';
import { Piscina } from 'piscina';
import executeTask, { type TaskInputs, type TaskName, type TaskResults } from './extractionTasks';
import { ModelError } from './modelClient';

/** About one dense page. */
export const MAX_INLINE_TEXT_LENGTH = 5000;

export interface TaskRunner {
  /** Throws `ModelError` when `signal` aborts before the task starts. */
  runTask<Name extends TaskName>(
    name: Name,
    input: TaskInputs[Name],
    signal: AbortSignal,
  ): Promise<TaskResults[Name]>;
}

interface WorkerOptions {
  /** The absolute path or file URL of `extractionTasks`. */
  filename: string;
  execArgv?: string[];
}

/**
 * Long texts run one at a time on a worker thread, which starts on first use, so that they do not
 * block the event loop. Short texts run inline, so that they never wait for a long one.
 */
export function createTaskRunner(workerOptions: WorkerOptions): TaskRunner {
  const mutex = new Mutex();
  let pool: Piscina | undefined;
  return {
    async runTask(name, input, signal) {
      if (input.text.length <= MAX_INLINE_TEXT_LENGTH) return executeTask({ name, input });
      // Piscina does not get `signal`: it would stop a running task, and under load none would finish.
      return mutex.runExclusive(() => {
        if (signal.aborted) throw new ModelError('The request timed out in the extraction queue.');
        pool ??= new Piscina({ ...workerOptions, minThreads: 1, maxThreads: 1 });
        return pool.run({ name, input });
      });
    },
  };
}
