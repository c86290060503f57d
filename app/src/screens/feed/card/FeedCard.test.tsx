import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { makeCard } from '../../../../../core/test/cards';
import { launchForTest } from '../../../../test/launch';
import { layOut } from '../../../../test/renderApp';
import { StoresContext } from '../../../ui/storesContext';
import { FeedCard } from './FeedCard';

const HOOK = 'Eling Mill is a tide mill on the south coast of England.';
const FACT = 'It is the oldest tide mill in the world that still grinds flour every day.';
const CARD = makeCard(1, {
  title: 'Eling Mill',
  hook: HOOK,
  lead: `${HOOK} ${FACT}`,
  imageUrl: 'https://thumb.wikimedia.org/wikipedia/commons/thumb/a/ab/M.jpg/960px-M.jpg',
  imageSize: { width: 960, height: 640 },
});

function renderCard(reason: object) {
  render(
    <View>
      <StoresContext value={launchForTest()}>
        <NavigationContainer>
          <FeedCard card={CARD} reason={reason} />
        </NavigationContainer>
      </StoresContext>
    </View>,
  );
}

test.each([
  [{ kind: 'mix' }, ['Science', 'Eling Mill', HOOK, FACT]],
  [
    { kind: 'related', title: 'Tide' },
    ['Science', 'Because you read Tide', 'Eling Mill', HOOK, FACT],
  ],
  [{ kind: 'featured' }, ["Today's featured article", 'Eling Mill', HOOK, 'Science', FACT]],
  [
    { kind: 'onThisDay', date: '2027-03-10', year: -44, text: 'A mill was built.' },
    ['On this day', 'March 10', '44 BC', 'A mill was built.', 'Eling Mill', 'Science', HOOK],
  ],
  [
    { kind: 'didYouKnow', text: '…that a mill hums?', bold: { start: 8, end: 12 }, year: '2019' },
    ['Did you know…', 'From 2019', '…that a mill hums?', 'Eling Mill', 'Science', HOOK],
  ],
])('a card that came as %j says all this, and no more', (reason, texts) => {
  renderCard(reason);
  expect(screen.root).toHaveTextContent([...texts, 'Open'].join(''));
});

test('the picture gives way first, and only then is the text set smaller', async () => {
  renderCard({ kind: 'mix' });
  const picture = () => screen.queryByRole('button', { name: 'Picture and credit' });
  const factSize = () => StyleSheet.flatten(screen.getByText(FACT).props.style).fontSize;
  const leave = (height: number) => layOut({ x: 0, y: 0, width: 288, height });

  await leave(200);
  const usual = factSize();
  expect(picture()).not.toBeNull();

  await leave(30);
  expect([picture(), factSize()]).toEqual([null, usual]);

  await leave(0);
  expect(factSize()).toBeLessThan(usual);
});
