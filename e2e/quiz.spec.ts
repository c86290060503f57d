import { CARDS_PER_QUESTION } from '../app/src/stores/feed/questionPage';
import { enrol } from '../core/src/review/schedule';
import { cardFromLead } from '../core/test/extracts';
import { makeRecent } from '../core/test/rows';
import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { countedReads, expectTallies, picture, readCards, withRows } from './support/habit';
import { article } from './support/reader';

const FACTS = {
  Amber: 'is fossilised tree resin that sometimes preserves ancient insects whole.',
  Basalt: 'is a dark volcanic rock that cools into tall hexagonal columns.',
  Coral: 'is a colony of tiny marine animals that slowly builds tropical reefs.',
  Dune: 'is a hill of loose sand shaped by steady desert winds.',
  Fjord: 'is a narrow sea inlet carved between steep cliffs by glaciers.',
};

const cardOf = (title: string) =>
  cardFromLead(900_001 + Object.keys(FACTS).indexOf(title), title, `${title} ${FACTS[title]}`);

const waitingReviews = (readOn: string, ...titles: string[]) =>
  Object.fromEntries(
    titles.map(cardOf).map((card) => [`waitingReviews/${card.id}`, enrol(card, readOn)]),
  );

const options = (app: AppDriver) =>
  app.page.getByRole('group', { name: 'Answers' }).getByRole('button');

/** Answers the question on one of the facts, and gives its title. */
async function answer(app: AppDriver, rightly: boolean) {
  const prompt = await app.page.getByText(/^____ .+|.+ ____/).innerText();
  const filled = (option: string) => prompt.replace('____', option);
  const sentences = Object.entries(FACTS).map((parts) => parts.join(' '));

  const texts = await options(app).allInnerTexts();
  const right = texts.find((option) => sentences.includes(filled(option)))!;

  await options(app)
    .filter(rightly ? { hasText: right } : { hasNotText: right })
    .first()
    .click();
  await expect(app.page.getByRole('heading')).toContainText(rightly ? 'Right' : 'Not quite');
  await expect(app.button(`${right}, the right answer`)).toBeVisible();
  return filled(right).split(' ')[0]!;
}

test.beforeEach(async ({ app }) => {
  await app.page.clock.install({ time: '2027-03-10T12:00+03:00' });
});

test('Acceptance 11: quiz lock', async ({ app }) => {
  await app.start('/progress', withRows(...countedReads([900_001, 900_002, 900_003])));
  await expect(app.button('Quiz Read 5 articles to unlock')).toBeDisabled();

  await app.tab('Feed').click();
  const [title] = await readCards(app, 2);
  await app.tab('Progress').click();
  await app.button('Quiz').click();

  let score = 0;
  for (const number of [1, 2, 3, 4, 5]) {
    await expect(app.page.getByRole('heading', { name: `Question ${number} of 5` })).toBeVisible();
    await expect(options(app)).toHaveCount(4);
    await options(app).first().click();
    await expect(app.button('Continue')).toBeEnabled();
    if ((await app.button(/wrong$/).count()) === 0) score += 1;
    await app.button('Continue').click();
  }
  await expect(picture(app, `${score} of 5 right`)).toBeVisible();
  await expect(app.page.getByText(`+${5 * score} XP`, { exact: true })).toBeVisible();

  await app.page.getByRole('button').getByText(title!, { exact: true }).click();
  await expect(article(app)).toContainText(title!);
});

test('a quiz outlasts a relaunch, leaving it keeps its XP, and the next is practice', async ({
  app,
}) => {
  const reads = Object.keys(FACTS)
    .map(cardOf)
    .map((card) => ({ ...makeRecent(card.pageId), card, counted: true }));
  await app.start('/progress', withRows(...reads));

  await app.button('Quiz').dblclick();
  await answer(app, true);
  await app.launch('/progress');
  await app.button('Quiz · resume').click();
  await expect(app.page.getByRole('heading', { name: 'Question 2 of 5' })).toBeVisible();
  await app.page.goBack();
  await app.button('Leave').click();
  await expectTallies(app, { XP: 5 });

  await app.button('Quiz · practice').click();
  await app.button('Close').click();
  await app.button('Quiz · practice').click();
  for (let question = 0; question < 5; question++) {
    await answer(app, true);
    await app.button('Continue').dblclick();
  }
  await expect(picture(app, '5 of 5 right')).toBeVisible();
  await app.button('Done').click();
  await expectTallies(app, { XP: 5 });
});

test('a review falls due as the clock advances, works offline, and a miss returns sooner', async ({
  app,
  wiki,
  context,
}) => {
  const passDays = (days: number) => app.page.clock.fastForward(days * 86_400_000);

  for (const { pageId, title, lead } of ['Amber', 'Fjord'].map(cardOf))
    wiki.addPage('en', { id: pageId, title, lead });
  await app.start('/progress', waitingReviews('2027-03-10', 'Amber', 'Fjord'));
  await expect(app.button('Review Nothing due today')).toBeDisabled();
  await app.page.waitForLoadState('networkidle');
  await app.goOffline();

  await passDays(1);
  await app.button('Review · 2 due').click();
  const known = await answer(app, true);
  await app.button('Continue').click();
  const missed = await answer(app, false);
  await app.button(/Comes back tomorrow/).click();
  await expect(article(app)).toContainText(missed);
  for (const button of ['Back', 'Continue', 'Done']) await app.button(button).click();
  await expect(app.page.getByText('1 article that you got right')).toBeVisible();

  await passDays(1);
  await app.button('Review · 1 due').click();
  expect(await answer(app, true)).toBe(missed);
  await app.button('Close').click();
  await expect(app.button('Review Done for today')).toBeDisabled();
  await passDays(7);
  await expect(app.button('Review · 2 due')).toBeVisible();
  await expect(app.tab('Progress')).toContainText('2');

  await context.setOffline(false);
  await app.button(known).click();
  await expect(article(app)).toContainText(known);
});

test('a due question comes in the feed, and fits a small phone once answered', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.start('/', waitingReviews('2027-03-09', 'Amber'));

  for (let card = 1; card < CARDS_PER_QUESTION; card++) await app.swipe();
  expect(await app.swipe()).toBe('You read this yesterday');
  await answer(app, false);
  await expect(app.button('Stop reviewing')).toBeInViewport({ ratio: 1 });

  await app.button('Bad question').click();
  await expect(app.button(/wrong$/)).toHaveCount(0);
  await expect(app.tab('Progress')).toHaveText('Progress');
});
