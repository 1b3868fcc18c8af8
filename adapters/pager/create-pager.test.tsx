import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createPager } from './create-pager';

const commands = { setPage: jest.fn(), setPageWithoutAnimation: jest.fn() };
const onPageChange = jest.fn();

const Pager = createPager(function PagerView({ ref, ...props }) {
  useImperativeHandle(ref, () => commands);
  return <View testID="pager" {...props} />;
});

function createElement(pageIndex) {
  return <Pager pageIndex={pageIndex} onPageChange={onPageChange} isScrollEnabled />;
}

function emitPageSelected(position) {
  fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position } });
}

function swipeToPage(position) {
  const nativeEvent = { pageScrollState: 'dragging' };
  fireEvent(screen.getByTestId('pager'), 'pageScrollStateChanged', { nativeEvent });
  emitPageSelected(position);
}

beforeEach(() => {
  jest.clearAllMocks();
  render(createElement(5));
});

test('opens at pageIndex without reporting a change', () => {
  emitPageSelected(5);
  expect(screen.getByTestId('pager')).toHaveProp('initialPage', 5);
  expect(onPageChange).not.toHaveBeenCalled();
});

test('reports a swipe and does not send it back as a command', () => {
  swipeToPage(4);
  screen.rerender(createElement(4));
  expect(onPageChange.mock.calls).toEqual([[4]]);
  expect(commands.setPage).not.toHaveBeenCalled();
});

test('animates to an adjacent pageIndex', () => {
  screen.rerender(createElement(4));
  expect(commands.setPage).toHaveBeenCalledWith(4);
});

test('jumps to a distant pageIndex', () => {
  screen.rerender(createElement(1));
  expect(commands.setPageWithoutAnimation).toHaveBeenCalledWith(1);
});

test('ignores the event of a superseded animation', () => {
  screen.rerender(createElement(4));
  screen.rerender(createElement(3));
  emitPageSelected(4);
  expect(onPageChange).not.toHaveBeenCalled();
});

test('reports a swipe that interrupts an animation', () => {
  screen.rerender(createElement(4));
  swipeToPage(5);
  expect(onPageChange).toHaveBeenCalledWith(5);
});
