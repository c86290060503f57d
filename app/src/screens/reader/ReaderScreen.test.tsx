import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { makeCard } from '../../../../core/test/cards';
import { fakeServices } from '../../../test/fakeServices';
import { launchForTest } from '../../../test/launch';
import { layOut, press, renderApp } from '../../../test/renderApp';
import { TIDE_MILL_LEAD, tideMillHtml } from '../../../test/tideMill';
import { renderer } from '../../native/renderer';
import type { Services } from '../../platform/services';

const CARD = makeCard(7, {
  title: 'Tide mill',
  lead: TIDE_MILL_LEAD,
  category: null,
  topic: null,
  imageUrl: 'https://thumb.wikimedia.org/wikipedia/commons/thumb/a/ab/Mill.jpg/960px-Mill.jpg',
  imageSize: { width: 960, height: 640 },
});

const OPENING = /^A tide mill is.*It lifts H₂O to h/;

/** Brings the article's first few rows within what the list draws. */
const LOW_ROWS = { x: 0, y: 0, width: 390, height: 300 };

/** Opens the article from the library. Without `html`, Wikipedia cannot be reached. */
async function openReader(html: string | null, overrides: Partial<Services> = {}) {
  const services = fakeServices({
    async fetch(url) {
      if (html === null || !url.includes('/mobile-html/'))
        throw new TypeError('Network request failed');
      return new Response(html);
    },
    ...overrides,
  });
  const app = launchForTest(services);
  app.library.getState().toggleSaved(CARD);

  await renderApp(app);
  await press('Library', 'tab');
  await press(/^Tide mill/);
  await screen.findByText(/min read|only the summary/, {}, { timeout: 20_000 });
  await layOut(LOW_ROWS);
  return app;
}

test('the opening is drawn with what a phone can put in a line of text', async () => {
  const { profile } = await openReader(tideMillHtml(1));

  expect(screen.getByText('Technology · 1 min read')).toBeOnTheScreen();
  expect(profile.getState().weights.technology).toBeCloseTo(0.15 + 0.05);

  const lead = screen.getByText(OPENING);
  expect(lead).toHaveTextContent(/\u2067طاحونة\u2069 \(1\)/);
  expect(StyleSheet.flatten(screen.getByText('max').props.style).top).toBeGreaterThan(0);

  const formula = await screen.findByRole('img', { name: 'mgh' }, { timeout: 40_000 });
  expect(formula.props.style.width).toBeGreaterThan(20);
  expect(formula.props.style.height).toBeGreaterThan(10);

  await press('Text size');
  await press('Larger text');
  expect(screen.getByText(OPENING)).toHaveStyle({ fontSize: 20 });
});

test('a mark shows its source, whose link goes to the browser, and Quick facts unfold', async () => {
  const { services } = await openReader(tideMillHtml(1));
  const openUrl = jest.spyOn(services.device, 'openUrl');

  await press('[1]', 'link');
  await press('volume 1', 'link');
  expect(openUrl.mock.calls).toEqual([['https://example.org/1']]);
  await press('Close');

  expect(screen.queryByText('Two tides a day')).toBeNull();
  await press('Quick facts');
  await layOut(LOW_ROWS);
  expect(screen.getByText('Two tides a day')).toBeOnTheScreen();
});

test('a long press, also on a link, or a screen reader selects a sentence, which is no link itself', async () => {
  const { highlights, services } = await openReader(tideMillHtml(1), {
    renderer: { ...renderer, nativeDriver: false },
  });
  const copyText = jest.spyOn(services.device, 'copyText');
  const { accessibilityActions, selectable } = screen.getByText(OPENING).props;
  expect(selectable).toBeUndefined();
  expect(screen.queryByRole('link', { name: /It lifts/ })).toBeNull();

  fireEvent(screen.getByText(/^It lifts/), 'longPress');
  await press('Add the previous sentence');
  await press('Copy');
  expect(copyText.mock.calls[0][0]).toMatch(/^A tide mill is .* sea\. It lifts H₂O .* mgh\.$/);

  const link = screen.getByRole('link', { name: 'millpond' });
  act(() => link.parent!.props.onLongPress());
  await press('Highlight');
  expect(highlights.getState().of(CARD.id)[0].quote.text).toMatch(/^In Arabic .* millpond\.$/);

  const doubleTapsEnd = { nativeEvent: { detail: 2 } };
  fireEvent.press(screen.getByText(/^In Arabic/), doubleTapsEnd);
  expect(screen.queryByLabelText('Selected passage')).toBeNull();

  expect(accessibilityActions[2].label).toMatch(/^Select the sentence: In Arabic/);
  fireEvent(screen.getByText(OPENING), 'accessibilityAction', {
    nativeEvent: { actionName: accessibilityActions[2].name },
  });
  await press('Remove');
  expect(highlights.getState().of(CARD.id)).toEqual([]);
});

if (Platform.OS === 'android') {
  test('the back button closes a tool first, and then the article', async () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await openReader(tideMillHtml(1));

    for (const tool of ['Find in article', 'Text size', 'Contents']) {
      await press(tool);
      await pressBack();
      expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
      expect(screen.getByText(/min read/)).toBeOnTheScreen();
    }

    await pressBack();
    expect(screen.queryByText(/min read/)).toBeNull();
  });
}

test('with no connection the picture still opens, and says that its credit did not load', async () => {
  await openReader(null);
  expect(screen.getByText("Couldn't reach Wikipedia")).toBeOnTheScreen();

  await press(/Picture: author and licence/);
  await press('Zoom in');

  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  expect(await screen.findByText("The author and licence couldn't be loaded.")).toBeOnTheScreen();
});

test('an article past the limits offers its summary and the original', async () => {
  const WebPage = jest.fn(() => null);
  await openReader(`<html><section>${'<div>'.repeat(1000)}Deep</section></html>`, { WebPage });

  expect(screen.getByText(TIDE_MILL_LEAD)).toBeOnTheScreen();
  expect(screen.getByText("This article can't be shown here")).toBeOnTheScreen();

  await press('View original');
  const page = screen.UNSAFE_getByType(WebPage);
  expect(page.props.url).toBe(CARD.sourceUrl);

  fireEvent(page, 'error');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
