import { makeCard } from '../../../../core/test/cards';
import { english } from '../../../../core/test/questions';
import { habitRig } from '../../../test/habitRig';
import { READS_KEPT } from './keptRelated';
import { questionSources } from './questionSources';

const candidate = (title: string, disambiguation = false) => ({
  card: english(title, `${title} is a bird that sings in the reeds at dawn.`),
  bytes: null,
  disambiguation,
});

test("a read's fit related articles lend options after a relaunch", () => {
  const app = habitRig();
  app.keptRelated.keep(makeCard(1), [candidate('Crake'), candidate('Rail', true)]);

  const { relatedTo } = questionSources(app.relaunch());
  expect(relatedTo(makeCard(1)).map(({ title }) => title)).toEqual(['Crake']);
  expect(relatedTo(makeCard(2))).toEqual([]);
});

test('only those of the latest reads are kept', () => {
  const { keptRelated } = habitRig();
  const related = [candidate('Crake')];
  for (let read = 1; read <= READS_KEPT + 1; read += 1) keptRelated.keep(makeCard(read), related);

  expect(keptRelated.of(makeCard(1))).toEqual([]);
  expect(keptRelated.of(makeCard(2))).toHaveLength(1);
});
