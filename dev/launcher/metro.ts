import { fork } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readBuildSettings } from '../../app/buildSettings.cjs';
import type { DevSettings } from '../../app/dev/devSettings';
import { LaunchError } from './launchError';
import { LOOPBACK } from './options';

const APP = join(import.meta.dirname, '../../app');
const CLI = join(APP, '../node_modules/react-native/cli.js');

/** Serves the phone's dev entry, in place of the real one, to any debug build that connects. */
export async function startMetro(host: string, settings: DevSettings): Promise<void> {
  if (parseInt(process.versions.node) < 22) {
    throw new LaunchError("--phone needs Node 22.13 or later, as Metro's server does.");
  }
  try {
    readBuildSettings();
  } catch (error) {
    throw new LaunchError((error as Error).message);
  }
  await writeFile(join(APP, 'dev/phone/devSettings.json'), JSON.stringify(settings));

  const args = ['start', '--no-interactive', '--config', 'dev/phone/metro.config.cjs'];
  // Beyond loopback it listens everywhere, since simulators and cabled phones ask for localhost.
  if (host === LOOPBACK) args.push('--host', host);

  const metro = fork(CLI, args, { cwd: APP, execArgv: [] });
  process.once('exit', () => metro.kill());
}
