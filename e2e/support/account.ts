import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';

export const ADDRESS = 'reader@example.com';

interface Inbox {
  codeFor(address: string): string;
}

export const codeField = ({ page }: AppDriver) => page.getByLabel('Six-digit code');

export async function askForCode(app: AppDriver, address: string) {
  await app.button('Sign in').click();
  await app.page.getByLabel('E-mail address').fill(address);
  await app.button('Send code').click();
  await expect(codeField(app)).toBeFocused();
}

export async function signIn(app: AppDriver, inbox: Inbox, address = ADDRESS) {
  await app.tab('Settings').click();
  await askForCode(app, address);
  await codeField(app).fill(inbox.codeFor(address));
  await expect(codeField(app)).toBeHidden();
}
