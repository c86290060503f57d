import { expect, test } from './support/fixtures';

test('Acceptance 1: onboarding limits', async ({ app }) => {
  await app.launch();
  await app.button('Continue').click();

  await app.checkbox('Science').click();
  await app.checkbox('History').click();
  await expect(app.button('Continue')).toBeDisabled();

  await app.button('Back').click();
  await app.button('Continue').click();
  await app.checkbox('Nature').click();
  await expect(app.button('Continue')).toBeEnabled();

  await app.checkbox('Sports').click();
  await app.checkbox('Technology').click();
  await app.checkbox('Art & culture').click({ force: true });
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(5);
  await expect(app.checkbox('Art & culture')).not.toBeChecked();

  await app.button('Continue').click();
  await expect(app.button('Open')).toBeVisible();
});

test.describe('on a Turkish device', () => {
  test.use({ locale: 'tr-TR' });

  test('Turkish is preselected, and English is one tap away', async ({ app }) => {
    await app.launch();
    await expect(app.radio('Türkçe')).toBeChecked();
    await expect(app.button('Devam')).toBeVisible();

    await app.radio('English').click();
    await expect(app.button('Continue')).toBeVisible();
  });
});
