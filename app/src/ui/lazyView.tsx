import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { isBack } from '../platform/deviceStore';
import { later } from '../platform/later';
import { NotLoaded, type NotLoadedProps } from './NotLoaded';
import { useStores } from './storesContext';

/**
 * A module's component, which stays out of the launch. React's own `lazy` would suspend once even
 * for code that has been loaded ahead, hold its content back for 300 ms, and never try again.
 */
export function lazyView<Props extends object>(
  importView: () => Promise<ComponentType<Props>>,
  Missing: ComponentType<NoInfer<Props> & NotLoadedProps> = NotLoaded,
): (props: Props) => ReactElement | null {
  let loaded: ComponentType<Props> | undefined;
  const load = later(async () => (loaded ??= await importView()));

  return function LazyView(props) {
    const { device } = useStores();
    const [View, setView] = useState(() => loaded);
    const [hasFailed, setFailed] = useState(false);
    const retry = (): void => setFailed(false);

    useEffect(() => {
      if (View) return;
      if (hasFailed) return device.subscribe((now, before) => isBack(now, before) && retry());

      load().then(
        (view) => setView(() => view),
        () => setFailed(true),
      );
    }, [View, hasFailed, device]);

    if (View) return <View {...props} />;
    return hasFailed ? <Missing {...props} onRetry={retry} /> : null;
  };
}
