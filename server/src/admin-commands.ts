import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { Config } from './config.js';
import type { ServerContext } from './context.js';
import { openDatabase } from './database/database.js';
import { organizationNameSchema } from './modules/auth/schemas.js';
import { createBackup } from './modules/backup/create-backup.js';
import {
  addGateway,
  releaseGateway,
  rotateGatewaySecret,
} from './modules/gateways/provisioning.js';
import { createOrganization } from './modules/organizations/organizations.js';
import { toOrganizationResponse } from './modules/organizations/team.js';
import { systemClock } from './time/clock.js';

type AdminContext = Pick<ServerContext, 'config' | 'database' | 'clock'>;

interface AdminCommand {
  words: string[];
  usage: string;
  run: (config: Config, args: string[]) => unknown;
}

const COMMANDS: AdminCommand[] = [
  {
    words: ['organization', 'add'],
    usage: '--name NAME [--default]',
    run: withDatabase((context, args) => {
      const { values } = parseArgs({
        args,
        options: { name: { type: 'string' }, default: { type: 'boolean' } },
      });
      const { data: name, error } = organizationNameSchema.safeParse(values.name ?? '');
      if (error) throw new Error(`--name: ${error.issues[0]?.message}`);
      return toOrganizationResponse(
        createOrganization(context, { name, isDefault: values.default }),
      );
    }),
  },
  {
    words: ['gateway', 'add'],
    usage: '[--serial SERIAL] [--organization ID]',
    run: withDatabase((context, args) => {
      const { values } = parseArgs({
        args,
        options: { serial: { type: 'string' }, organization: { type: 'string' } },
      });
      return addGateway(context, { serial: values.serial, organizationId: values.organization });
    }),
  },
  {
    words: ['gateway', 'release'],
    usage: 'SERIAL',
    run: withDatabase((context, args) =>
      releaseGateway(context, parseSingleArgument(args, 'SERIAL')),
    ),
  },
  {
    words: ['gateway', 'rotate-secret'],
    usage: 'SERIAL',
    run: withDatabase((context, args) =>
      rotateGatewaySecret(context, parseSingleArgument(args, 'SERIAL')),
    ),
  },
  {
    words: ['backup'],
    usage: 'DIRECTORY',
    run: (config, args) =>
      createBackup(config, resolve(parseSingleArgument(args, 'DIRECTORY')), systemClock),
  },
];

export async function runAdminCommand(config: Config, args: string[]): Promise<unknown> {
  const command = COMMANDS.find(({ words }) => words.every((word, index) => args[index] === word));
  if (!command) {
    const usageLines = COMMANDS.map(({ words, usage }) => `  admin ${words.join(' ')} ${usage}`);
    throw new Error(`Unknown command "${args.join(' ')}". Usage:\n${usageLines.join('\n')}`);
  }
  return await command.run(config, args.slice(command.words.length));
}

/** Opens only the business database, so that it is safe beside a running server. */
function withDatabase(
  run: (context: AdminContext, args: string[]) => unknown,
): AdminCommand['run'] {
  return (config, args) => {
    const database = openDatabase(config.dataDirectory);
    try {
      return run({ config, database, clock: systemClock }, args);
    } finally {
      database.$client.close();
    }
  };
}

function parseSingleArgument(args: string[], name: string): string {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  const [argument] = positionals;
  if (!argument || positionals.length > 1) {
    throw new Error(`Expected one ${name}, received ${positionals.length} arguments`);
  }
  return argument;
}
