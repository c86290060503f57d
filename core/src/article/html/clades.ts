import { plain } from '../flatten';
import type { RichText } from '../model';
import { plainText } from '../text';
import type { Clade } from './containers';
import type { Rule, Scope } from './scope';

interface Row {
  lines: string;
  runs: RichText;
}

function nameFrom(scope: Scope, clade: Clade): void {
  scope.rewrite((runs) => {
    if (runs.length > 0) clade.names.push(runs);
    return [];
  });
}

/** `lines` lead up to the clade's first row, and `under` to the rest. A nameless fork takes no row. */
function addRows({ names, branches }: Clade, lines: string, under: string, rows: Row[]): void {
  names.forEach((runs, index) => rows.push({ lines: index === 0 ? lines : under, runs }));

  branches.forEach((branch, index) => {
    const isLast = index === branches.length - 1;
    const sharesRow = index === 0 && names.length === 0;
    const own = sharesRow ? lines + (isLast ? '─' : '┬') : under + (isLast ? '└' : '├');
    addRows(branch, own, under + (isLast ? ' ' : '│'), rows);
  });
  if (names.length + branches.length === 0) rows.push({ lines, runs: [plain(' ')] });
}

/** A family tree of species is tables within tables. The outermost gives a block for each row of it. */
export const cladogram: Rule = (scope, _attributes, name) => {
  if (name !== 'table' || scope.within?.kind === 'clade') return;

  const { flow, draft, place } = scope;
  const root: Clade = { names: [], branches: [] };
  scope.within = { kind: 'clade', clade: root };

  scope.onClose(() => {
    const rows: Row[] = [];
    if (root.branches.length > 0) addRows(root, '', '', rows);
    const levels = rows.reduce((most, { lines }) => Math.max(most, lines.length), 0);

    for (const row of rows) {
      const { length } = plainText(row.runs);
      flow.emit({ kind: 'branch', place, anchors: draft.takeAnchors(), length, levels, ...row });
    }
  });
};

/** The cell over a branch, with which each branch starts. */
export const branchLabel: Rule = (scope) => {
  if (scope.within?.kind !== 'clade') return;

  const branch: Clade = { names: [], branches: [] };
  scope.within.clade.branches.push(branch);
  nameFrom(scope, branch);
};

/** The cells at a branch's end and under it. */
export const branchContent: Rule = (scope) => {
  const branch = scope.within?.kind === 'clade' && scope.within.clade.branches.at(-1);
  if (!branch) return;

  scope.within = { kind: 'clade', clade: branch };
  nameFrom(scope, branch);
};
