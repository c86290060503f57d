import { fireEvent, render, screen } from '@testing-library/react-native';
import { useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { launchForTest } from '../../test/launch';
import { AppText } from './AppText';
import { Pinned } from './Pinned';
import { KeepInViewContext, ScreenScroller } from './ScreenScroller';
import { StoresContext } from './storesContext';

test('titles and pinned text grow less than text that scrolls', () => {
  render(
    <StoresContext value={launchForTest()}>
      <AppText>Scrolling</AppText>
      <Pinned>
        <AppText>Pinned</AppText>
        <AppText variant="display">Title</AppText>
      </Pinned>
    </StoresContext>,
  );

  expect(
    ['Scrolling', 'Pinned', 'Title'].map(
      (text) => screen.getByText(text).props.maxFontSizeMultiplier,
    ),
  ).toEqual([2, 1.4, 1.2]);
});

test('a field is scrolled into view when the keyboard opens, and again when it gains an error', () => {
  const Field = () => <View testID="field" onLayout={useContext(KeepInViewContext)} />;
  render(
    <ScreenScroller>
      <Field />
    </ScreenScroller>,
  );
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const field = screen.getByTestId('field');
  const layOut = (view: typeof field, y: number, height: number) =>
    fireEvent(view, 'layout', { nativeEvent: { layout: { y, height } } });
  const { scrollTo } = scroller.instance;

  layOut(field, 200, 80);
  layOut(scroller, 0, 500);
  expect(scrollTo).not.toHaveBeenCalled();

  layOut(scroller, 0, 250);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 30, animated: false });

  layOut(field, 200, 130);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 80, animated: false });
});
