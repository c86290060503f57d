import type { Block } from '../article/model';
import { plainText } from '../article/text';
import { PATH_RULES } from '../language/pathLanguages';
import type { Language } from '../model/language';
import { foldCase } from '../text/fold';

const NAMED_ROLES = ['sources', 'seeAlso', 'aside', 'background', 'outcome'] as const;
const SHORTEST_TEXT = { paragraph: 60, item: 120 };

type Role = 'lead' | 'part' | (typeof NAMED_ROLES)[number];

/** The blocks from one heading, of any level, to the next. */
export interface Section {
  /** Its place in the article. The lead is 0. */
  index: number;
  heading: string;
  level: number;
  role: Role;
  blocks: Block[];
}

/** Whether a section tells of the subject itself. */
export const isTeaching = ({ role }: Section): boolean =>
  role !== 'sources' && role !== 'seeAlso' && role !== 'aside';

export const isProse = ({ kind, place }: Block): boolean =>
  (kind === 'paragraph' || kind === 'item') && place.box === null;

/** Whole sentences, unlike an entry of a list, or the coordinates above a lead. */
export const isRunningText = (block: Block): boolean =>
  isProse(block) && block.length >= SHORTEST_TEXT[block.kind === 'item' ? 'item' : 'paragraph'];

function roleOf(heading: string, parent: Section | undefined, lang: Language): Role {
  if (parent && !isTeaching(parent)) return parent.role;

  const name = foldCase(heading);
  const named = NAMED_ROLES.find((role) => PATH_RULES[lang].sections[role].test(name));
  // Under "History", "Background" is that of one event, and "Sources" may be a river's.
  return parent && named !== 'aside' ? parent.role : (named ?? 'part');
}

export function sectionsOf(blocks: readonly Block[], lang: Language): Section[] {
  const sections: Section[] = [{ index: 0, heading: '', level: 2, role: 'lead', blocks: [] }];

  const opening = blocks.findIndex(isRunningText);

  for (const [at, block] of blocks.entries()) {
    if (block.kind === 'heading' && block.place.box === null && at > opening) {
      const { level } = block;
      const heading = plainText(block.runs).trim();
      const parent = sections.filter((other) => other.index > 0 && other.level < level).at(-1);
      const role = roleOf(heading, parent, lang);
      sections.push({ index: sections.length, heading, level, role, blocks: [] });
    } else if (!block.place.reference) {
      sections.at(-1)?.blocks.push(block);
    }
  }
  return sections;
}
