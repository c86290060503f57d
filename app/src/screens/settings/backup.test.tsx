import { screen } from '@testing-library/react-native';
import { backupText } from '../../../../core/test/backups';
import { fakeServices } from '../../../test/fakeServices';
import { launchForTest } from '../../../test/launch';
import { pickedFile } from '../../../test/pickedFile';
import { press, renderApp } from '../../../test/renderApp';

test('a wrong file is refused by cause; a right one is described, and taken only on consent', async () => {
  const pick = jest
    .fn()
    .mockResolvedValueOnce(pickedFile('[]'))
    .mockResolvedValue(pickedFile(backupText()));
  const { library } = await renderApp(
    launchForTest(fakeServices({ documents: { pick, save: jest.fn() } })),
  );
  await press('Settings', 'tab');

  await press('Import');
  expect(screen.getByText("This isn't a Learning Feed backup")).toBeOnTheScreen();
  await press('OK');

  await press('Import');
  expect(screen.getByText('10 March 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saved articles: 2')).toBeOnTheScreen();
  await press('Cancel');
  expect(library.getState().isSaved('en:1')).toBe(false);

  await press('Import');
  await press('Import backup');
  expect(await screen.findByText('Yedek içe aktarıldı')).toBeOnTheScreen();
  expect(library.getState().isSaved('en:1')).toBe(true);
});
