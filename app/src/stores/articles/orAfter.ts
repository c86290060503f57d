/** What `coming` brings, or else `held` if it fails or takes longer than `ms`. */
export function orAfter<T>(ms: number, coming: Promise<T>, held: T): Promise<T> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(held), ms);

    void coming
      .catch(() => held)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}
