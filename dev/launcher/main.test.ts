import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { AGENT } from '../wikipedia/test/visitor';
import { freePortsFrom } from './ports';

const HOST = '127.0.0.1';

const launch = (port: number) =>
  spawn(process.execPath, [
    '--import',
    'tsx',
    join(__dirname, 'main.ts'),
    '--sample',
    `--port=${port}`,
  ]);

const anyFreePorts = () => freePortsFrom(HOST, randomInt(20_000, 30_000)).catch(anyFreePorts);

test('one command starts three servers, a second is told of the clash, and Ctrl-C frees the ports', async () => {
  const ports = await anyFreePorts();
  const get = (port, path) => fetch(`http://${HOST}:${port}${path}`, { headers: AGENT });
  const launcher = launch(ports.app);
  const exited = once(launcher, 'exit');

  try {
    const output = await Promise.race([once(launcher.stdout, 'data'), text(launcher.stderr)]);
    expect(String(output).trim().split('\n')[0]).toBe(
      `Learning Feed is running at http://${HOST}:${ports.app}`,
    );

    const page = await (await get(ports.app, '/')).text();
    expect(page).toContain(`"site":"http://${HOST}:${ports.standIn}/{lang}"`);
    expect(page).toContain(`"accountServer":"http://${HOST}:${ports.accounts}"`);
    expect((await get(ports.accounts, '/health')).status).toBe(200);
    expect((await get(ports.standIn, '/tr/api/rest_v1/page/random/summary')).status).toBe(200);

    expect(await text(launch(ports.app).stderr)).toContain(`Port ${ports.app} is in use.`);
  } finally {
    launcher.kill('SIGINT');
  }

  expect(await exited).toEqual([0, null]);
  expect(await freePortsFrom(HOST, ports.app)).toEqual(ports);
});
