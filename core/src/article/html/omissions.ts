import type { Omitted } from '../model';
import type { Rule, Scope } from './scope';

export function addOmission(scope: Scope, what: Omitted): void {
  scope.flow.endBlock();
  scope.flow.add({ kind: 'omission', text: '', what }, { ...scope, kind: 'caption' });
  scope.flow.endBlock();
}

/** For what cannot be shown here. Its content is an apology for browsers that cannot either. */
export function omitted(what: Omitted): Rule {
  return (scope) => {
    addOmission(scope, what);
    scope.collect(() => undefined);
  };
}

/** For what may turn out to hold nothing that can be shown, as when a script was to draw it. */
export function omittedIfBlank(what: Omitted): Rule {
  return (scope) => {
    const before = scope.draft.shown;

    scope.onClose(() => {
      if (scope.draft.shown === before) addOmission(scope, what);
    });
  };
}

/** For a diagram whose words can be shown, but not the lines between them. */
export const diagram: Rule = (scope) => addOmission(scope, 'diagram');
