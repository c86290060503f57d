const LOOSE_END = ' \n,;:.…([“‘–—-';

/** The text if it is within `limit` UTF-16 units; otherwise its first words and an ellipsis. */
export function cutAtWord(text: string, limit: number): string {
  if (text.length <= limit) return text;

  const room = limit - 1;
  const gap = Math.max(text.lastIndexOf(' ', room), text.lastIndexOf('\n', room));

  // A word that fills half of the room is cut inside, or too little would be left.
  let end = gap >= room / 2 ? gap : room;
  if (/[\ud800-\udbff]/.test(text.charAt(end - 1))) end -= 1;
  while (end > 0 && LOOSE_END.includes(text.charAt(end - 1))) end -= 1;

  return `${text.slice(0, end)}…`;
}
