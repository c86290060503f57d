import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/Section';
import { useMessages } from '../../../ui/useMessages';

const AT_FIRST = 8;
const MORE = 50;

interface Props<T> {
  name: 'likes' | 'dislikes' | 'muted';
  items: readonly T[];
  children(shown: T[]): ReactElement;
}

/** A list may run to hundreds, so it starts short and the rest of the screen stays in reach. */
export function TasteList<T>({ name, items, children }: Props<T>): ReactElement {
  const t = useMessages().settings.taste;
  const [count, setCount] = useState(AT_FIRST);
  const { title, hint, none } = t[name];

  if (items.length === 0) return <Section title={title} hint={none} />;

  return (
    <Section title={title} hint={hint}>
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button kind="plain" label={t.showMore} onPress={() => setCount(count + MORE)} />
      )}
    </Section>
  );
}
