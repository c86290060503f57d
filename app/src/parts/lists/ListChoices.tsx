import { matching } from '@learning-feed/core/library/filter';
import type { List } from '@learning-feed/core/library/lists';
import type { Card } from '@learning-feed/core/model/card';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { ListProblem } from '../../stores/library/listStore';
import { Button } from '../../ui/Button';
import { SearchField } from '../../ui/SearchField';
import { useStores } from '../../ui/storesContext';
import { useMessages } from '../../ui/useMessages';
import { Warning } from '../../ui/Warning';
import { ListRow } from './ListRow';
import { NameForm } from './NameForm';

/** More lists than this get a filter, and are not all drawn at once. */
const FEW_LISTS = 12;

/** The content of a sheet that puts an article in any number of lists, and so saves it. */
export function ListChoices({ card, onDone }: { card: Card; onDone(): void }): ReactElement {
  const t = useMessages().library.lists;
  const { catalogue, library, lists } = useStores();
  const { create, add, takeOut } = lists.getState();
  const all = useStore(catalogue).lists();

  const holds = ({ articleIds }: List): boolean => articleIds.has(card.id);
  const [heldAtFirst] = useState(() => new Set(all.filter(holds).map(({ id }) => id)));
  const [isNaming, setNaming] = useState(all.length === 0);
  const [typed, setTyped] = useState('');
  const [most, setMost] = useState(FEW_LISTS);
  const [refused, setRefused] = useState<{ id: string; problem: ListProblem } | null>(null);

  const save = (): ListProblem | null => (library.getState().save(card) ? null : 'notStored');

  function toggle(list: List): void {
    const problem = holds(list) ? takeOut(list, card.id) : (save() ?? add(list, card.id));
    setRefused(problem && { id: list.id, problem });
  }

  if (isNaming) {
    return (
      <NameForm
        initial={typed}
        action={t.create}
        onSubmit={(name) => save() ?? create(name, card.id)}
        onDone={() => {
          setTyped('');
          setNaming(false);
        }}
      />
    );
  }

  const found = [...matching(all, typed)].sort(
    (a, b) => Number(heldAtFirst.has(b.id)) - Number(heldAtFirst.has(a.id)),
  );

  return (
    <>
      {all.length > FEW_LISTS && <SearchField label={t.filter} value={typed} onChange={setTyped} />}
      <Button kind="secondary" icon={Plus} label={t.newList} onPress={() => setNaming(true)} />
      <View>
        {found.slice(0, most).map((list) => (
          <Fragment key={list.id}>
            <ListRow list={list} checked={holds(list)} onPress={() => toggle(list)} />
            {refused?.id === list.id && <Warning text={t.problems[refused.problem]} />}
          </Fragment>
        ))}
        {found.length > most && (
          <Button kind="plain" label={t.seeAll} onPress={() => setMost(Infinity)} />
        )}
      </View>
      <Button label={t.done} onPress={onDone} />
    </>
  );
}
