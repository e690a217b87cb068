import { render, screen } from '@testing-library/react-native';
import type { LayoutChangeEvent, ViewProps } from 'react-native';

import { List, type ListProps } from './List';
import { Text } from './Text';

function NameList(props: Partial<ListProps<string>>) {
  return (
    <List
      data={[]}
      renderItem={({ item }) => <Text>{item}</Text>}
      emptyState={<Text>No players</Text>}
      {...props}
    />
  );
}

function renderList(props: Partial<ListProps<string>>) {
  render(<NameList {...props} />);
}

it('shows the empty state when there is no row', async () => {
  renderList({ data: [] });

  expect(await screen.findByText('No players')).toBeOnTheScreen();
});

it('shows skeletons instead of the empty state while loading', async () => {
  renderList({ data: [], loading: true });

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No players')).toBeNull();
});

it('keeps the loaded rows when a later page fails', async () => {
  renderList({ data: ['Awa Diop'], errorMessage: 'Server unreachable' });

  expect(await screen.findByText('Awa Diop')).toBeOnTheScreen();
  expect(screen.getByText('Server unreachable')).toBeOnTheScreen();
});

it('ignores a layout event that arrives after its row was removed', async () => {
  renderList({ data: ['Awa Diop', 'Moussa Ba'] });
  let cell = await screen.findByText('Moussa Ba');
  while (!cell.props.onLayout && cell.parent) cell = cell.parent;
  const { onLayout } = cell.props as Required<ViewProps>;
  const event = { nativeEvent: { layout: { x: 0, y: 60, width: 400, height: 60 } } };

  await screen.rerenderAsync(<NameList data={['Awa Diop']} />);

  expect(() => onLayout(event as LayoutChangeEvent)).not.toThrow();
});
