import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/shell/App';
import { launchForTest } from './launch';

/** Jest lays nothing out, so this gives every view that asks for its size the same one. */
export async function layOut(layout = { x: 0, y: 0, width: 390, height: 731.43 }) {
  for (let depth = 0; depth < 3; depth++) {
    const views = screen.root.findAll(
      (node) => typeof node.type === 'string' && node.props.onLayout,
    );
    await act(async () =>
      views.forEach((view) => view.props.onLayout({ persist() {}, nativeEvent: { layout } })),
    );
  }
}

/** Renders the whole app, as an entry point does. */
export async function renderApp(app = launchForTest()) {
  render(<App launch={app.launch} />);
  await layOut();
  return app;
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await layOut();
}
