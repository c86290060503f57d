import { expect, test } from './support/fixtures';
import { addTideMill, holdDown, TIDE_MILL } from './support/reader';

const MARKER = 'rgb(252, 235, 189)';

test('a long press on a link selects its sentence, whose highlight and note are there after a restart', async ({
  app,
  page,
  wiki,
}) => {
  addTideMill(wiki);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start(TIDE_MILL);
  const sentence = page.getByText(/^In Arabic it is/);
  const note = page.getByRole('textbox', { name: 'Note' });

  await holdDown(page.getByRole('link', { name: 'millpond' }));
  await note.fill('Which pond?');
  await app.button('Save the note').click();
  await expect(sentence).toHaveCSS('background-color', MARKER);

  await page.reload();
  await expect(sentence).toHaveCSS('background-color', MARKER);
  await page.getByText('طاحونة').click();
  await expect(note).toHaveValue('Which pond?');
  await page.keyboard.press('Escape');

  await page.getByRole('link', { name: 'millpond' }).click();
  await expect(page.getByText('A millpond holds the water')).toBeVisible();
});
