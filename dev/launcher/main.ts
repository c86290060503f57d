import { LaunchError } from './launchError';
import { startMetro } from './metro';
import { readOptions, USAGE, type Options } from './options';
import { freePortsFrom } from './ports';
import { startAccounts, startApp } from './servers';
import { startWikipedia } from './wikipedia';

function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, resolve);
  });
}

/** Every server but Metro runs in this process, and none outlives it. */
async function launch({ source, host, port, phone }: Options): Promise<void> {
  const ports = await freePortsFrom(host, port);
  const wikipedia = await startWikipedia({ source, host, port: ports.standIn }, console.log);
  const accounts = await startAccounts(host, ports.accounts, wikipedia.settings.dataName);
  const settings = { ...wikipedia.settings, accountServer: accounts.url };
  const app = await startApp(host, ports.app, settings);
  if (phone) await startMetro(host, settings);

  console.log(`
Learning Feed is running at ${app.url}

  Articles  ${wikipedia.label} (${wikipedia.settings.site})
  Accounts  ${accounts.url} (sign-in codes are printed here)

Press Ctrl-C to stop.`);

  await stopSignal();
  await Promise.all([app.close(), accounts.close(), wikipedia.close()]);
}

try {
  const options = readOptions(process.argv.slice(2), process.env);
  if (options === 'help') console.log(USAGE);
  else await launch(options);
  process.exit(0);
} catch (error) {
  console.error(error instanceof LaunchError ? error.message : error);
  process.exit(1);
}
