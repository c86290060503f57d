// MathJax and its font weigh over a megabyte: load this module with import(), when it is needed.
// It is version 3 because 4 cannot run on a phone without shims: Metro does not resolve its
// "#default-font" import, and on loading it reads `navigator.appVersion`, which React Native lacks.
import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { MathML } from 'mathjax-full/js/input/mathml.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';
import { portableSvg, type Drawing } from './portableSvg';
import { withoutStyleSheet } from './styleSheet';

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const typesetter = mathjax.document('', {
  InputJax: new MathML(),
  OutputJax: new SVG({ fontCache: 'none' }),
});

/** Null for MathML that cannot be drawn. The formula's plain form is there for that. */
export function drawFormula(mathml: string): Drawing | null {
  try {
    const container: LiteElement = typesetter.convert(withoutStyleSheet(mathml, adaptor));
    const [svg] = adaptor.tags(container, 'svg');
    const failed = adaptor
      .tags(container, 'g')
      .some((group) => adaptor.getAttribute(group, 'data-mml-node') === 'merror');

    return svg && !failed ? portableSvg(svg) : null;
  } catch {
    return null;
  }
}
