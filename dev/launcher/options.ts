import { existsSync, realpathSync, statSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { LIVE_WIKIPEDIA } from '../../app/src/wikipedia/address';
import { LaunchError } from './launchError';
import { siteOf } from './liveSite';

const DEFAULT_PORT = 5173;
const HIGHEST_PORT = 65_533;
export const LOOPBACK = '127.0.0.1';

export const USAGE = `Usage: npm run dev -- [options]

Starts the app for a browser, with its account server. It reads live Wikipedia when it can
reach it, and the sample articles when it cannot.

  --sample        Serve the sample articles, and make no outside request.
  --content DIR   Serve a folder of recorded leads/, articles/ and images/.
  --port N        Put the app on N, accounts on N+1 and the stand-in on N+2. Default: ${DEFAULT_PORT}.
  --host ADDRESS  Listen on this address of the computer, for a phone. Default: ${LOOPBACK}.
  --phone         Also start Metro, so that a debug build on a phone uses these servers.
  --help          Show this text.

WIKIPEDIA_URL sets Wikipedia's address. Default: ${LIVE_WIKIPEDIA.site}`;

const FLAGS = {
  sample: { type: 'boolean', default: false },
  content: { type: 'string' },
  port: { type: 'string', default: String(DEFAULT_PORT) },
  host: { type: 'string', default: LOOPBACK },
  phone: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

export type Source =
  { kind: 'live'; site: string } | { kind: 'sample' } | { kind: 'folder'; path: string };

export interface Options {
  source: Source;
  host: string;
  port: number;
  phone: boolean;
}

type Flags = ReturnType<typeof parseArgs<{ options: typeof FLAGS }>>['values'];

function flagsOf(args: string[], env: NodeJS.ProcessEnv): Flags {
  // npm keeps options that come before "--" for itself, and the app would go to the live site.
  if (env.npm_config_sample ?? env.npm_config_content) {
    throw new LaunchError('Put "--" before the options, as in: npm run dev -- --sample');
  }
  try {
    return parseArgs({ args, options: FLAGS }).values;
  } catch (error) {
    throw new LaunchError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

function portOf(text: string): number {
  const port = Number(text);
  if (/^\d+$/.test(text) && port >= 1 && port <= HIGHEST_PORT) return port;
  throw new LaunchError(`--port takes a whole number from 1 to ${HIGHEST_PORT}, not "${text}".`);
}

function hostOf(text: string): string {
  if (text === 'localhost') return LOOPBACK;
  // The page is told where its servers are, and "every address" tells a phone nothing.
  if (isIP(text) && !/^[0.:]+$/.test(text)) return text;
  throw new LaunchError(
    `--host takes one IP address of this computer, such as 192.168.1.20, not "${text}".`,
  );
}

function folderOf(text: string, env: NodeJS.ProcessEnv): string {
  // npm runs scripts in the project's root, and keeps where the command was typed in INIT_CWD.
  const path = resolve(env.INIT_CWD ?? '', text);
  if (existsSync(path) && statSync(path).isDirectory()) return realpathSync(path);
  throw new LaunchError(`--content: there is no folder at ${path}.`);
}

function sourceOf({ sample, content }: Flags, env: NodeJS.ProcessEnv): Source {
  if (content === undefined)
    return sample ? { kind: 'sample' } : { kind: 'live', site: siteOf(env) };
  if (sample) throw new LaunchError('Give either --sample or --content, not both.');
  return { kind: 'folder', path: folderOf(content, env) };
}

export function readOptions(args: string[], env: NodeJS.ProcessEnv): Options | 'help' {
  const flags = flagsOf(args, env);
  if (flags.help) return 'help';
  return {
    source: sourceOf(flags, env),
    host: hostOf(flags.host),
    port: portOf(flags.port),
    phone: flags.phone,
  };
}
