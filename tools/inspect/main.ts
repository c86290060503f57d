import { LANGUAGES } from '@learning-feed/core/model/language';

const USAGE = `Usage: npm run -s inspect -- cards ${LANGUAGES.join('|')} FILE
       npm run -s inspect -- quiz ${LANGUAGES.join('|')} FILE
       npm run -s inspect -- article FILE
       npm run -s inspect -- path FILE

cards    For each JSON line {title, extract, description?}, prints {title, hook, fit, question}.
quiz     Takes the first 100 such lines as read, and the rest as held. For each read, prints its quiz
         question and first three review questions as {title, use, kind, prompt, options, answer}.
article  Prints what the reader makes of an article's HTML.
path     Prints the titles, in order, of the path that an article's HTML alone would give.`;

/** Runs the command that the arguments name. False if they name none. */
async function run([command, ...args]: readonly string[]): Promise<boolean> {
  const file = args.at(-1) ?? '';
  const lang = LANGUAGES.find((language) => language === args[0]?.toLowerCase());

  if (command === 'cards' && lang && args.length === 2) {
    const { printCards } = await import('./cards');
    await printCards(lang, file);
    return true;
  }
  if (command === 'quiz' && lang && args.length === 2) {
    const { printQuiz } = await import('./quiz');
    await printQuiz(lang, file);
    return true;
  }
  if (command === 'article' && args.length === 1) {
    const { printArticle } = await import('./article');
    await printArticle(file);
    return true;
  }
  if (command === 'path' && args.length === 1) {
    const { printPath } = await import('./path');
    await printPath(file);
    return true;
  }
  return false;
}

// A reader such as `head` may stop before the output does.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  if (!(await run(process.argv.slice(2)))) {
    console.error(USAGE);
    process.exitCode = 2;
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
