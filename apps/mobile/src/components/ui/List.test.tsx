import { render, screen } from '@testing-library/react-native';

import { List, type ListProps } from './List';
import { Text } from './Text';

function renderList(props: Partial<ListProps<string>>) {
  render(
    <List
      data={[]}
      renderItem={({ item }) => <Text>{item}</Text>}
      emptyState={<Text>No players</Text>}
      {...props}
    />,
  );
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
