import { noticeOf } from './notice';

const found = { name: 'left', license: 'MIT', copyright: 'Left Ltd' };

test('a licence file keeps its words, its copyright lines and its list, and loses its wrapping', () => {
  const text =
    'Copyright 1 A\nCopyright 2 B\nUse it\n  freely, if:\n\n\n1. you\n   say so\n2. twice';

  expect(noticeOf({ ...found, text }).text).toBe(
    'Copyright 1 A\nCopyright 2 B\nUse it freely, if:\n\n1. you say so\n2. twice',
  );
});

test.each([
  ['Left Ltd', 'Left Ltd'],
  ['MIT (https://spdx.org/licenses/MIT.html)', 'the authors of left'],
])('a package with no licence file gets the standard text: %s', (copyright, holder) => {
  const { text } = noticeOf({ ...found, copyright });

  expect(text.match(/^Copyright.*/gm)).toEqual([`Copyright (c) ${holder}`]);
  expect(text).toContain('Permission is hereby granted');
});

test.each(['GPL-3.0-only', 'UNLICENSED', 'SEE LICENSE IN terms.txt'])(
  '%s is refused',
  (license) => {
    expect(() => noticeOf({ ...found, license, text: 'Terms' })).toThrow(
      `left is under "${license}"`,
    );
  },
);
