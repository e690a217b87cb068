import { screen, userEvent } from '@testing-library/react-native';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { renderScreen } from '../../../testing/renderScreen';
import { useDiscardGuard } from './useDiscardGuard';

function EditedScreen() {
  const navigation = useAppNavigation();
  const disableGuard = useDiscardGuard(true);

  function saveEdits() {
    disableGuard();
    navigation.goBack();
  }

  return <ScreenHeader title="Editor" actions={<Button label="Save" onPress={saveEdits} />} />;
}

it.each([
  ['stays when the user keeps editing', ['Back', 'Keep editing'], 'Current'],
  ['leaves when the user discards the edits', ['Back', 'Discard'], 'Previous'],
  ['leaves without asking after a save', ['Save'], 'Previous'],
])('%s', async (_title, buttonNames, expectedRoute) => {
  const { getRoute } = await renderScreen(EditedScreen);

  for (const name of buttonNames) await userEvent.press(screen.getByRole('button', { name }));

  expect(getRoute().name).toBe(expectedRoute);
});
