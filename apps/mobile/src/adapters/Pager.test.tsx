import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';

import { Pager } from './Pager';

const setPage = jest.fn();
const onPageChange = jest.fn();

function createPager(pageIndex: number) {
  return (
    <Pager pageIndex={pageIndex} onPageChange={onPageChange}>
      <Text key="first">First</Text>
      <Text key="second">Second</Text>
    </Pager>
  );
}

function swipeToPage(position: number) {
  fireEvent(screen.getByText('First'), 'pageSelected', { nativeEvent: { position } });
}

beforeEach(() => {
  jest.clearAllMocks();
  render(createPager(0));
  Object.assign(screen.UNSAFE_getByType(PagerView).instance, { setPage });
});

it('reports the page that a swipe selects', () => {
  swipeToPage(1);

  expect(onPageChange).toHaveBeenCalledWith(1);
});

it('scrolls when pageIndex changes', () => {
  screen.rerender(createPager(1));

  expect(setPage).toHaveBeenCalledWith(1);
});

it('does not scroll to the page that a swipe already selected', () => {
  swipeToPage(1);

  screen.rerender(createPager(1));

  expect(setPage).not.toHaveBeenCalled();
});
