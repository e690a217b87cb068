import type { Geo, Opportunity } from '@lucarne/contracts';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { readCityAsset } from '../../../testing/cityAssets';
import { createFakeAdapters } from '../../../testing/fakeAdapters';
import { createProblemReply, failWithTimeout, Reply } from '../../../testing/fakeServer';
import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestClub, createTestOpportunity } from '../../../testing/fixtures/opportunity';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { selectPickerOption } from '../../../testing/selectPickerOption';
import { OpportunityEditorScreen } from './OpportunityEditorScreen';

const TOUBA_ID = 2244322;

async function renderEditor(
  fields: Partial<Opportunity>,
  device = createFakeAdapters(),
  isCopy = false,
) {
  const opportunity = createTestOpportunity({ id: 'trial', status: 'draft', ...fields });
  const context = await renderScreen(OpportunityEditorScreen, {
    device,
    account: createTestAccount({ role: 'club' }),
    params: { opportunityId: 'trial', isCopy },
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

async function placePinFromDakar(geo: Geo) {
  const device = createFakeAdapters();
  jest.mocked(device.assets.readText).mockResolvedValue(readCityAsset('SN'));
  const context = await renderEditor({ country: 'SN', city: 'Dakar', cityId: 2253354 }, device);
  await pressButtons('Map pin');
  fireEvent(await screen.findByTestId('map'), 'pinChange', geo);
  return context;
}

it('says that a map pin will change the city', async () => {
  await placePinFromDakar({ lat: 14.86, lng: -15.88 });

  expect(screen.getByText(/Touba\. It will replace Dakar/)).toBeOnTheScreen();
});

it('can keep the city with a map pin in a suburb', async () => {
  const geo = { lat: 14.76, lng: -17.39 };
  const { server } = await placePinFromDakar(geo);

  await pressButtons('Use it and keep Dakar', 'Save draft');

  await screen.findByText('Draft saved');
  expect(server.getRequests('PUT /opportunities/trial')[0]?.body).toEqual({ geo });
});

it('selects the nearest city of a map pin', async () => {
  const geo = { lat: 14.86, lng: -15.88 };
  const { server } = await placePinFromDakar(geo);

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

it('replaces the ages with birth years', async () => {
  const { server } = await renderEditor({ maxAge: 17 });

  await fireEventAsync.press(screen.getByRole('radio', { name: 'By birth year' }));
  await fireEventAsync.changeText(screen.getByLabelText('First birth year'), '2010');
  await pressButtons('Save draft');

  await screen.findByText('Draft saved');
  expect(server.getRequests('PUT /opportunities/trial')[0]?.body).toEqual({
    maxAge: null,
    minBirthYear: 2010,
  });
});

it('saves the country of a draft that has no city', async () => {
  const { server } = await renderEditor({});

  await selectPickerOption(/^Country/, 'Senegal');
  await pressButtons('Save draft');

  await screen.findByText('Draft saved');
  expect(server.getRequests('PUT /opportunities/trial')[0]?.body).toEqual({
    country: 'SN',
    cityId: null,
  });
});

it('creates a copy without the dates', async () => {
  const { server } = await renderEditor(
    { status: 'closed', title: 'U17 trial' },
    createFakeAdapters(),
    true,
  );
  server.setHandlers({ 'POST /opportunities': createTestOpportunity({ status: 'draft' }) });

  await pressButtons('Save draft');

  await screen.findByText('Draft saved');
  const [request] = server.getRequests('POST /opportunities');
  expect(request?.body).toMatchObject({ title: 'U17 trial', eventDate: null, deadline: null });
  expect(request?.body).not.toMatchObject({ id: 'trial' });
});

it('offers the link and the poster after publishing', async () => {
  const { server, getRoute } = await renderEditor({});
  server.setHandlers({
    'POST /opportunities/trial/publish': createTestOpportunity({ id: 'trial' }),
  });

  await pressButtons('Publish', 'Agree and publish');

  await screen.findByText(/^Published/);
  expect(getRoute()).toEqual({ name: 'ShareOpportunity', params: { opportunityId: 'trial' } });
});

it('offers to reopen a closed opportunity whose deadline is extended', async () => {
  const { server } = await renderEditor({ status: 'closed', deadline: '2020-01-01' });
  server.setHandlers({
    'POST /opportunities/trial/publish': createTestOpportunity({ id: 'trial' }),
  });
  await fireEventAsync(screen.getByLabelText('Application deadline'), 'change', '2099-06-15');

  await pressButtons('Save', 'Reopen applications');

  expect(await screen.findByText('Applications reopened')).toBeOnTheScreen();
});
