import { LANGUAGES } from '@learning-feed/core/model/language';

const USAGE = `Usage: npm run -s inspect -- cards ${LANGUAGES.join('|')} FILE
       npm run -s inspect -- article FILE

cards    For each JSON line {title, extract, description?}, prints {title, hook, fit, question}.
article  Prints what the reader makes of an article's HTML.`;

/** Runs the command that the arguments name. False if they name none. */
async function run([command, ...args]: readonly string[]): Promise<boolean> {
  const file = args.at(-1) ?? '';
  const lang = LANGUAGES.find((language) => language === args[0]?.toLowerCase());

  if (command === 'cards' && lang && args.length === 2) {
    const { printCards } = await import('./cards');
    await printCards(lang, file);
    return true;
  }
  if (command === 'article' && args.length === 1) {
    const { printArticle } = await import('./article');
    await printArticle(file);
    return true;
  }
  return false;
}

try {
  if (!(await run(process.argv.slice(2)))) {
    console.error(USAGE);
    process.exitCode = 2;
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
