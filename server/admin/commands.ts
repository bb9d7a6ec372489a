import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { findAccountByEmail } from '@server/account/accounts';
import { calculateExpiry, updatePremium } from '@server/billing/entitlement';
import { CommandError } from '@server/command';
import { getNewestVersion } from '@server/crypto/masterKeys';
import type { Storage } from '@server/storage';
import { emailSchema } from '@shared/api';
import { idSchema } from '@shared/validation';
import { completeRestore, listDeletedAccountIds } from './restore';
import { rotateMasterKey } from './rotateMasterKey';

const MAX_GRANT_DAY_COUNT = 36_500;
const dayCountSchema = z.coerce.number().int().min(0).max(MAX_GRANT_DAY_COUNT);

interface AdminCommand {
  name: string;
  parameters: string[];
  description: string;
  /** Returns the text to print. */
  run: (storage: Storage, ...commandArguments: string[]) => Promise<string>;
}

function parseArgument<Value>(schema: z.ZodType<Value>, text: string, expected: string): Value {
  const result = schema.safeParse(text);
  if (!result.success) throw new CommandError(`Expected ${expected}, received "${text}".`);
  return result.data;
}

async function runRotateMasterKey(storage: Storage): Promise<string> {
  const accountCount = await rotateMasterKey(storage);
  const version = getNewestVersion(storage.keyring.masterKeys);
  return `All keys are under master key ${version}. Accounts changed: ${accountCount}.`;
}

async function runGrantPremium(storage: Storage, emailText: string, days: string): Promise<string> {
  const email = parseArgument(emailSchema, emailText, 'an email address');
  const dayCount = parseArgument(dayCountSchema, days, `0 to ${MAX_GRANT_DAY_COUNT} days`);
  const account = await findAccountByEmail(storage, email);
  if (!account) throw new CommandError(`No account has the email ${email}.`);
  const premiumExpiresAt = calculateExpiry(new Date(), dayCount);
  await updatePremium(storage.database, account.id, { premiumSource: 'grant', premiumExpiresAt });
  return `${email} has Premium until ${premiumExpiresAt.toISOString()}.`;
}

async function runCompleteRestore({ database }: Storage, filePath: string): Promise<string> {
  const content = await readFile(filePath, 'utf8').catch((error: Error) => {
    throw new CommandError(error.message);
  });
  const ids = (content.match(/\S+/g) ?? []).map((id) =>
    parseArgument(idSchema, id, 'an account id'),
  );
  await completeRestore(database, ids);
  return `Sync epochs changed and sessions ended. Deletions applied: ${ids.length}.`;
}

const COMMANDS: AdminCommand[] = [
  {
    name: 'rotate-master-key',
    parameters: [],
    description: 'Wrap all keys under the highest version in MASTER_KEYS',
    run: runRotateMasterKey,
  },
  {
    name: 'grant-premium',
    parameters: ['<email>', '<days>'],
    description: 'Set Premium to end <days> from now; 0 ends it',
    run: runGrantPremium,
  },
  {
    name: 'list-deleted-accounts',
    parameters: [],
    description: 'Print the id of every deleted account, one per line',
    run: async ({ database }) => (await listDeletedAccountIds(database)).join('\n'),
  },
  {
    name: 'complete-restore',
    parameters: ['<file>'],
    description: 'Prepare a restored backup; <file> lists the deleted accounts',
    run: runCompleteRestore,
  },
];

/** Throws the usage text unless `name` is a command with `argumentCount` parameters. */
export function getCommand(name: string | undefined, argumentCount: number): AdminCommand {
  const command = COMMANDS.find((candidate) => candidate.name === name);
  if (command?.parameters.length === argumentCount) return command;
  const lines = COMMANDS.map(
    (entry) => `  ${[entry.name, ...entry.parameters].join(' ').padEnd(30)}${entry.description}`,
  );
  throw new CommandError(['Usage: npm run admin -- <command>', ...lines].join('\n'));
}
