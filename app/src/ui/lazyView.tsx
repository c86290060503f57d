import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { later } from '../platform/later';

/**
 * A module's component, which stays out of the launch. React's own `lazy` would suspend once even
 * for code that has been loaded ahead, and then hold its content back for 300 ms.
 */
export function lazyView<Props extends object>(
  importView: () => Promise<ComponentType<Props>>,
): (props: Props) => ReactElement | null {
  let loaded: ComponentType<Props> | undefined;
  const load = later(async () => (loaded ??= await importView()));

  return function LazyView(props) {
    const [View, setView] = useState(() => loaded);

    useEffect(() => {
      if (View) return;
      load().then(
        (view) => setView(() => view),
        (error: unknown) =>
          setView(() => {
            throw error;
          }),
      );
    }, [View]);

    return View ? <View {...props} /> : null;
  };
}
