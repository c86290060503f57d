import { findAddress } from '@learning-feed/core/search/address';
import { cleanQuery, isPaste } from '@learning-feed/core/search/query';
import { useEffect, useState } from 'react';
import type { TabRoutes } from '../../ui/routes';

const DEBOUNCE_MS = 300;

interface Field {
  typed: string;
  /** The cleaned text, once typing has paused. */
  settled: string;
  /** The text was pasted, submitted or handed over, and nothing has been opened for it yet. */
  opensAtOnce: boolean;
  type(text: string): void;
  submit(text: string): void;
  noteOpened(): void;
}

export function useField(handed: TabRoutes['Search']): Field {
  const [typed, setTyped] = useState('');
  const [settled, setSettled] = useState('');
  const [opensAtOnce, setOpensAtOnce] = useState(false);
  const [taken, setTaken] = useState<TabRoutes['Search']>();

  useEffect(() => {
    const timer = setTimeout(() => setSettled(cleanQuery(typed)), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  function submit(text: string): void {
    setTyped(text);
    setSettled(cleanQuery(text));
    setOpensAtOnce(true);
  }

  function type(text: string): void {
    if (isPaste(typed, text) && findAddress(cleanQuery(text))) return submit(text);
    setTyped(text);
    setOpensAtOnce(false);
  }

  if (handed?.text && handed !== taken) {
    setTaken(handed);
    submit(handed.text);
  }

  return { typed, settled, opensAtOnce, type, submit, noteOpened: () => setOpensAtOnce(false) };
}
