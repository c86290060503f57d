import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'app');

/** The `.invalid` domain is reserved, so these name nobody. */
export const TEST_SETTINGS = {
  CONTACT: 'https://contact.invalid/',
  ACCOUNT_SERVER: 'https://accounts.invalid',
};

export const packageFolder = (name: string): string => join(ROOT, 'node_modules', name);

export function filesIn(folder: string): string[] {
  if (!existsSync(folder)) return [];
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return files.map((file) => join(folder, file));
}

export async function run(program: string, args: string[]): Promise<string> {
  const options = { cwd: APP, env: { ...process.env, ...TEST_SETTINGS } };
  const { stdout } = await promisify(execFile)(program, args, options);
  return stdout;
}

export function reactNative(command: string, flags: Record<string, string> = {}): Promise<string> {
  const args = Object.entries(flags).flatMap(([flag, value]) => [`--${flag}`, value]);
  return run(process.execPath, [join(packageFolder('react-native'), 'cli.js'), command, ...args]);
}
