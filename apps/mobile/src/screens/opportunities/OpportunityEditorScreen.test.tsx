import type { Opportunity } from '@lucarne/contracts';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { readCityAsset } from '../../../testing/cityAssets';
import { createFakeAdapters } from '../../../testing/fakeAdapters';
import { createProblemReply, failWithTimeout, Reply } from '../../../testing/fakeServer';
import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestClub, createTestOpportunity } from '../../../testing/fixtures/opportunity';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { OpportunityEditorScreen } from './OpportunityEditorScreen';

const TOUBA_ID = 2244322;

async function renderEditor(fields: Partial<Opportunity>, device = createFakeAdapters()) {
  const opportunity = createTestOpportunity({ id: 'trial', status: 'draft', ...fields });
  const context = await renderScreen(OpportunityEditorScreen, {
    device,
    account: createTestAccount({ role: 'club' }),
    params: { opportunityId: 'trial' },
    handlers: {
      'GET /club': createTestClub(),
      'GET /opportunities/trial': opportunity,
      'PUT /opportunities/trial': opportunity,
    },
  });
  await screen.findByLabelText('Title');
  return context;
}

it('shows every missing field at once on Publish', async () => {
  await renderEditor({ title: '', description: ' ', eventDate: null });

  await pressButtons('Publish');

  expect(await screen.findAllByText('This field is required.')).toHaveLength(3);
});

it('clears the deadline error when the event date is corrected', async () => {
  await renderEditor({ eventDate: '2099-06-01', deadline: '2099-06-10' });
  await pressButtons('Publish');
  await screen.findByText('The deadline cannot be after the event date.');

  await fireEventAsync(screen.getByLabelText('Date'), 'change', '2099-06-20');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('clears the age range error when the minimum is corrected', async () => {
  await renderEditor({ minAge: 19, maxAge: 16 });
  await pressButtons('Publish');
  await screen.findByText('The maximum cannot be below the minimum.');

  await fireEventAsync.changeText(screen.getByLabelText('Minimum age'), '15');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('saves a draft that is not ready for publication', async () => {
  await renderEditor({ description: null, eventDate: null });

  await pressButtons('Save draft');

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
});

it('shows the server’s refusal of a date beside its field', async () => {
  const { server } = await renderEditor({});
  const fieldErrors = { deadline: 'This date has passed at the venue.' };
  server.setHandlers({
    'POST /opportunities/trial/publish': createProblemReply('invalid_input', { fieldErrors }),
  });

  await pressButtons('Publish');
  await pressButtons('Agree and publish');

  expect(await screen.findByText(fieldErrors.deadline)).toBeOnTheScreen();
});

it('saves an open opportunity that keeps its past deadline', async () => {
  await renderEditor({ status: 'open', deadline: '2020-01-01' });

  await pressButtons('Save');

  expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
});

it('selects the nearest city of a map pin', async () => {
  const device = createFakeAdapters();
  jest.mocked(device.assets.readText).mockResolvedValue(readCityAsset('SN'));
  const dakar = { country: 'SN', city: 'Dakar', cityId: 2253354 };
  const { server } = await renderEditor(dakar, device);
  const geo = { lat: 14.86, lng: -15.88 };

  await pressButtons('Map pin');
  fireEvent(await screen.findByTestId('map'), 'pinChange', geo);
  await pressButtons('Use this location');
  await pressButtons('Save draft');

  await screen.findByText('Draft saved');
  expect(server.getRequests('PUT /opportunities/trial')).toMatchObject([
    { body: { geo, cityId: TOUBA_ID } },
  ]);
});

it('offers no pin when the map is unavailable', async () => {
  const device = createFakeAdapters();
  device.map.isAvailable = false;

  await renderEditor({}, device);

  expect(screen.queryByText('Map pin')).not.toBeOnTheScreen();
});

it('closes after deleting a draft', async () => {
  const { server, getRoute } = await renderEditor({});
  server.setHandlers({ 'DELETE /opportunities/trial': new Reply(204) });

  await pressButtons('Delete draft');
  await pressButtons('Delete');

  await screen.findByText('Draft deleted');
  expect(getRoute().name).toBe('Previous');
});

it('reports a draft as deleted when a retry no longer finds it', async () => {
  const { server } = await renderEditor({});
  server.setHandlers({ 'DELETE /opportunities/trial': createProblemReply('not_found') });

  await pressButtons('Delete draft', 'Delete');

  expect(await screen.findByText('Draft deleted')).toBeOnTheScreen();
});

it('says that the opportunity is public on Save draft after a lost response to Publish', async () => {
  const { server } = await renderEditor({});
  server.setHandlers({ 'POST /opportunities/trial/publish': failWithTimeout });
  await pressButtons('Publish', 'Agree and publish');
  await screen.findByText(/taking too long/);
  server.setHandlers({
    'PUT /opportunities/trial': createTestOpportunity({ id: 'trial', status: 'open' }),
  });

  await pressButtons('Save draft');

  expect(await screen.findByText(/already published/)).toBeOnTheScreen();
});
