import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'inspect-'));
afterAll(() => rmSync(folder, { recursive: true }));

function inspectCards(lang: string, content: string) {
  const file = join(folder, 'leads.jsonl');
  writeFileSync(file, content);

  const args = ['--import', 'tsx', join(__dirname, 'main.ts'), 'cards', lang, file];
  const { status, stdout, stderr } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  const verdicts = stdout
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
  return { status, verdicts, stderr };
}

const ney = JSON.stringify({
  title: 'Ney',
  extract: 'Ney (Farsça: نی), üflemeli çalgıdır.Kamıştan yapılır.',
});

it('prints a verdict for each line of a file as Windows saves it', () => {
  expect(inspectCards('tr', `\ufeff${ney}\r\n\r\n{"title":"Boş","extract":" "}\r\n`)).toMatchObject(
    {
      status: 0,
      verdicts: [
        {
          title: 'Ney',
          hook: 'Ney, üflemeli çalgıdır.',
          fit: true,
          question: '____, üflemeli çalgıdır.',
        },
        { title: 'Boş', hook: null, fit: false, question: null },
      ],
    },
  );
});

it('names each bad line, and still prints the good ones', () => {
  const { status, verdicts, stderr } = inspectCards(
    'tr',
    `{"title":\n${ney}\n{"title":7,"extract":""}`,
  );

  expect(status).toBe(1);
  expect(verdicts).toHaveLength(1);
  expect(stderr).toMatch(/line 1: Invalid JSON/);
  expect(stderr).toMatch(/line 3: "title" must be text/);
});

it('shows its usage for an unknown language', () => {
  expect(inspectCards('de', ney)).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('cards en|tr FILE'),
  });
});
