const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');
const { name } = require('./app.json');
const { version } = require('./package.json');

const FILE = join(__dirname, '.env');
const MAIL_ADDRESS = /^[\w.+-]+@[\w-]+(\.[\w-]+)+$/;

/** @returns {NodeJS.Dict<string>} */
function environment() {
  return { ...(existsSync(FILE) && parseEnv(readFileSync(FILE, 'utf8'))), ...process.env };
}

/** @type {(text: string) => URL | null} */
function httpsUrl(text) {
  const url = URL.parse(text);
  return url?.protocol === 'https:' && !url.username && !url.password ? url : null;
}

/** @type {(text: string) => string} */
function contactOf(text) {
  const contact = MAIL_ADDRESS.test(text) ? text : httpsUrl(text)?.href;
  if (contact) return contact;

  throw new Error(
    'Set CONTACT in app/.env to an https page or an e-mail address at which Wikimedia can reach you. See app/.env.example.',
  );
}

/** @type {(text: string) => string | null} */
function accountServerOf(text) {
  if (text === '') return null;

  const url = httpsUrl(text);
  if (url && !/[?#]/.test(text)) return url.href.replace(/\/+$/, '');

  throw new Error(
    'Set ACCOUNT_SERVER in app/.env to an https address without a query, or leave it empty. For a local server, use: npm run dev -- --phone',
  );
}

/**
 * What Metro and Gradle build into the phone app. Throws an error that says what to set.
 *
 * @returns {{ userAgent: string, accountServer: string | null }}
 */
function readBuildSettings({ CONTACT = '', ACCOUNT_SERVER = '' } = environment()) {
  return {
    userAgent: `${name}/${version} (${contactOf(CONTACT.trim())})`,
    accountServer: accountServerOf(ACCOUNT_SERVER.trim()),
  };
}

module.exports = { readBuildSettings };
