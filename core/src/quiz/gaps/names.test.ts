import { english, everyQuestion, sourcesOf, turkish, wrongOf } from '../../../test/questions';
import { answerOf } from '../question';

const bridge = (sentence: string) => english('Longspan', `Longspan is a bridge. ${sentence}`);
const kemer = (sentence: string) => turkish('Uzunkemer', `Uzunkemer, bir köprüdür. ${sentence}`);

const questionsOf = (card, kind, read = []) =>
  everyQuestion(card, sourcesOf({ read })).filter((question) => question.kind === kind);

it('asks who, among people whom other leads name', () => {
  const read = ['Henry Sample', 'George Pattern', 'Thomas Trialson', 'Mary Instance'].map(
    (name, at) => english(`Span ${at}`, `Span ${at} is a bridge. It was designed by ${name}.`),
  );
  const [question] = questionsOf(bridge('It was designed by Sir John Exemplar.'), 'person', read);

  expect(question.prompt).toBe('It was designed by Sir ____.');
  expect(wrongOf(question)).toEqual(['George Pattern', 'Henry Sample', 'Thomas Trialson']);
});

it("offers people of the answer's walk of life before others", () => {
  const people = (calling, names) =>
    names.map((name) => english(name, `${name} was a ${calling}.`));
  const read = [
    ...people('drummer', ['Peter Rimshot', 'David Tomtom', 'James Cymbal']),
    ...people('chemist', ['Henry Sample', 'George Pattern', 'Thomas Trialson']),
  ];
  const card = english('Norium', 'Norium is a soft metal. It was isolated by John Exemplar.');

  expect(wrongOf(questionsOf(card, 'person', read)[0])).toEqual([
    'George Pattern',
    'Henry Sample',
    'Thomas Trialson',
  ]);
});

it("offers places from the answer's part of the world before others", () => {
  const town = (title, district, country) =>
    english(title, `${title} is a town in the ${district} District in ${country}.`);
  const read = [
    ...['Kora', 'Sela', 'Tumi'].map((district, at) => town(`Far ${at}`, district, 'Kenya')),
    ...['Brava', 'Lesna', 'Orla'].map((district, at) => town(`Near ${at}`, district, 'Poland')),
  ];
  const [question] = questionsOf(town('Eastau', 'Weiden', 'Austria'), 'place', read);

  expect(wrongOf(question)).toEqual(['Brava District', 'Lesna District', 'Orla District']);
});

it('blanks a name together with its initials', () => {
  const answers = everyQuestion(bridge('It was rebuilt by the U.S. Army at great cost.')).map(
    answerOf,
  );
  expect(answers).not.toContain('S. Army');
});

it('takes no thing that is named after someone for a person', () => {
  expect(questionsOf(bridge('It was tested at Isaac Newton University.'), 'person')).toEqual([]);
});

it('offers names that are built alike', () => {
  const [question] = questionsOf(bridge('It was ceded under the Treaty of Eastwick.'), 'name');

  expect(answerOf(question)).toBe('Treaty of Eastwick');
  for (const option of question.options) expect(option).toMatch(/^Treaty of /);
});

it('offers no place that the article names elsewhere', () => {
  const card = bridge('Its iron was cast in Spain at great cost. Italy and Portugal gave money.');
  const [question] = questionsOf(card, 'place');

  expect(answerOf(question)).toBe('Spain');
  expect(question.options).not.toContain('Italy');
  expect(question.options).not.toContain('Portugal');
});

it.each([
  'Its iron was cast in Uppsala, Sweden, at great cost.',
  'Its iron was cast in Sweden by Swedish smiths.',
  'Its iron was cast in Norway and Sweden at great cost.',
  'Its iron was sold to Norway, Sweden, Denmark, northern Italy and Spain.',
  'Its design was copied in countries such as Sweden.',
])('asks for no country that the sentence tells or only lists: %s', (sentence) => {
  expect(questionsOf(bridge(sentence), 'place').map(answerOf)).not.toContain('Sweden');
});

it('asks for no country that is only one more of several', () => {
  const answers = (sentence) => questionsOf(kemer(sentence), 'place').map(answerOf);

  expect(answers('Köprünün taşları İtalya ile paylaşılmıştır.')).toEqual(['İtalya']);
  expect(answers('Köprünün taşları İtalya ile de paylaşılmıştır.')).toEqual([]);
});

it('moves an article into the options where it would not fit them all', () => {
  const [question] = questionsOf(
    bridge('Its iron was cast in the Netherlands at great cost.'),
    'place',
  );

  expect(question.prompt).toBe('Its iron was cast in ____ at great cost.');
  expect(answerOf(question)).toBe('the Netherlands');
});

it('gives each Turkish option its own suffix', () => {
  const [question] = questionsOf(kemer("Köprünün taşları Şam'dan getirilmiştir."), 'place');
  const right =
    /^(İstanbul|Tahran|Erivan|Riyad)'dan$|^(Bağdat|Beyrut|Rabat|Maskat|Tunus)'tan$|^(Tel Aviv|Aden|Kahire|Mekke)'den$|^Doha'dan$/;

  expect(question.prompt).toBe('Köprünün taşları ____ getirilmiştir.');
  expect(answerOf(question)).toBe("Şam'dan");
  for (const option of wrongOf(question)) expect(option).toMatch(right);
});
