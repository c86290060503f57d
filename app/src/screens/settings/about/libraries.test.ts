import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIBRARIES } from './libraries';

const manifestOf = (folder: string) =>
  JSON.parse(readFileSync(join(__dirname, '../../../../..', folder, 'package.json'), 'utf8'));

test('About names every dependency of the app, under its own licence', () => {
  const installed = ['app', 'core']
    .flatMap((workspace) => Object.keys(manifestOf(workspace).dependencies))
    .filter((name) => !name.startsWith('@learning-feed/'))
    .map((name) => [name, manifestOf(`node_modules/${name}`).license]);
  const listed = Object.entries(LIBRARIES).flatMap(([licence, names]) =>
    names.map((name) => [name, licence]),
  );

  expect(Object.fromEntries(listed)).toEqual(Object.fromEntries(installed));
});
