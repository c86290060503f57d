import typescript from 'typescript';

const { BigIntLike, StringLike, NumberLike } = typescript.TypeFlags;

/** The components that draw their children inside a `Text`. */
const TEXT = /^(Text|AppText|TextLink|Print)$/;

/** A browser draws a string anywhere. On a phone, one outside `Text` is an error. */
const textInsideText = {
  meta: { type: 'problem', messages: { bare: 'On a phone, text must be inside a Text.' } },
  create({ sourceCode, report }) {
    function mayBeText(expression) {
      const type = sourceCode.parserServices.getTypeAtLocation(expression);
      const members = type.isUnion() ? type.types : [type];
      // ReactNode, the one type here with bigint in it, says nothing of what it will hold.
      const isAnyNode = members.some(({ flags }) => flags & BigIntLike);
      return !isAnyNode && members.some(({ flags }) => flags & (StringLike | NumberLike));
    }

    function check(node) {
      const holder = sourceCode
        .getAncestors(node)
        .filter(({ type }) => type === 'JSXElement')
        .map(({ openingElement }) => sourceCode.getText(openingElement.name))
        .findLast((name) => name !== 'Fragment');
      if (holder && !TEXT.test(holder)) report({ node, messageId: 'bare' });
    }

    return {
      'JSXText[value=/\\S/]': check,
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer'(node) {
        if (mayBeText(node.expression)) check(node);
      },
    };
  },
};

/**
 * What works in a browser and not on a phone. The compiler catches the rest: it is given no DOM,
 * no built-in after ES2022, and React Native's own props and styles.
 */
export const phoneRules = {
  plugins: { phone: { rules: { 'text-inside-text': textInsideText } } },
  rules: {
    'phone/text-inside-text': 'error',
    'no-restricted-globals': [
      'error',
      ...['URL', 'URLSearchParams'].map((name) => ({
        name,
        message: "React Native's version misreads addresses.",
      })),
      ...['encodeURI', 'encodeURIComponent'].map((name) => ({
        name,
        message: 'It throws on half an emoji. Use percentEncoded.',
      })),
      ...['Atomics', 'SharedArrayBuffer'].map((name) => ({ name, message: 'Hermes lacks it.' })),
    ],
    'no-restricted-properties': [
      'error',
      {
        object: 'Intl',
        allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
      },
      { property: 'formatToParts', message: 'On iOS, Hermes aborts when given a number.' },
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'Literal[regex.flags=/v/], NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
        message: 'Hermes lacks the v flag.',
      },
      {
        selector: 'JSXAttribute[name.name="blurRadius"]',
        message: 'iOS hands a finished blur to its view even when that has been recycled.',
      },
      {
        selector: 'JSXOpeningElement[name.name=/^[a-z]/]',
        message: 'A phone has no HTML elements.',
      },
      {
        selector: 'Property > Literal.value[value=/^(-?[\\d.]+(px|r?em|d?v[hw])$|(calc|var)\\()/]',
        message: 'A phone takes lengths in points or per cent.',
      },
      {
        selector:
          'JSXElement[openingElement.name.name=/Text$/] JSXOpeningElement[name.name=/(View|Image)$/]:not(:has(JSXAttribute[name.name="style"]))',
        message: 'A view inside a text needs a size.',
      },
    ],
  },
};
