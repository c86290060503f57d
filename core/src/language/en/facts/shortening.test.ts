import { shorterForms } from './shortening';

test('"during" opens no trailing clause, as a participle does', () => {
  const start = 'Lake Day was a campaign of two clubs who asked';

  expect(shorterForms(`${start}, during the dry summer, for a ban.`, true)).not.toContain(
    `${start}.`,
  );
  expect(shorterForms('It is a deep lake, holding the rain of two valleys.', false)).toContain(
    'It is a deep lake.',
  );
});
