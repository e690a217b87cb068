import type { PlayerProfile } from '@lucarne/contracts';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { readCityAsset } from '../../../testing/cityAssets';
import { createTestStore } from '../../../testing/createTestStore';
import { createProblemReply, failWithTimeout } from '../../../testing/fakeServer';
import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestPlayer, createTestProfile } from '../../../testing/fixtures/player';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { PlayerDetailScreen } from '../players/PlayerDetailScreen';
import { CvPreviewScreen } from './CvPreviewScreen';
import { ProfileScreen } from './ProfileScreen';
import { SharedProfileScreen } from './SharedProfileScreen';
import { ShareProfileScreen } from './ShareProfileScreen';

jest.mock('expo-clipboard');

const BRUSSELS_CITY_ID = 2800866;
const SHARE_URL = 'https://lucarne.test/p/token';

function createOwnerOptions(overrides: Partial<PlayerProfile> = {}) {
  return {
    handlers: {
      'GET /profile': createTestProfile(overrides),
      'POST /profile/share-link': { url: SHARE_URL },
    },
  };
}

describe('Profile', () => {
  it.each<[string, Partial<PlayerProfile>]>([
    ['Your profile is public', { visibility: 'public' }],
    ['Your profile is hidden', { visibility: 'hidden' }],
    ['Nobody can see your profile yet', { age: 15, guardianConsent: null }],
    ['Create my profile', { age: null, isSaved: false }],
  ])('shows "%s" for a profile with %j', async (expectedText, overrides) => {
    await renderScreen(ProfileScreen, createOwnerOptions(overrides));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the editor at the career field from the checklist', async () => {
    const { getRoute } = await renderScreen(
      ProfileScreen,
      createOwnerOptions({ careerEntries: [] }),
    );

    await pressButtons(/^Complete your profile/, /^Add your clubs/);

    await waitFor(() =>
      expect(getRoute()).toEqual({ name: 'ProfileEditor', params: { field: 'careerEntries' } }),
    );
  });

  it('counts the professionals who opened it', async () => {
    const { handlers } = createOwnerOptions();
    const counts = { clubCount: 2, scoutCount: 1, agentCount: 0 };

    await renderScreen(ProfileScreen, { handlers: { ...handlers, 'GET /profile/views': counts } });

    expect(await screen.findByText('Seen by 1 scout, 2 clubs in 30 days')).toBeOnTheScreen();
  });
});

describe('CV Preview', () => {
  it('exports neither the birth date nor the guardian’s name', async () => {
    const guardianConsent = { guardianName: 'Mariam Touré', consentedAt: '2026-02-01T10:00:00Z' };
    const options = createOwnerOptions({ birthDate: '2012-03-14', guardianConsent });
    const { device } = await renderScreen(CvPreviewScreen, options);

    await userEvent.press(await screen.findByRole('button', { name: 'Export PDF' }));

    await waitFor(() => expect(device.share.shareFile).toHaveBeenCalled());
    expect(device.print.createPdf).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.not.stringMatching(/Mariam|2012-03-14|14 Mar/) }),
    );
  });

  it('names the city in the language of the CV', async () => {
    const context = await createTestStore(
      createOwnerOptions({ city: 'Brussels', cityId: BRUSSELS_CITY_ID, country: 'BE' }),
    );
    jest.mocked(context.device.assets.readText).mockResolvedValue(readCityAsset('BE'));
    await renderScreen(CvPreviewScreen, { context });

    await userEvent.press(await screen.findByRole('radio', { name: 'Français' }));

    expect(await screen.findByText(/Bruxelles, Belgique/)).toBeOnTheScreen();
  });

  it('opens without the network, although it was never opened before', async () => {
    await renderScreen(CvPreviewScreen, { handlers: { 'GET /profile': createTestProfile() } });

    expect(await screen.findByText(/link could not be checked/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeEnabled();
  });

  it.each([
    ['has replaced it', { url: 'https://lucarne.test/p/new' }, 'https://lucarne.test/p/new'],
    ['cannot confirm it', failWithTimeout, 'lucarne://players/'],
  ])(
    'does not export the earlier link when the server %s',
    async (_description, handler, expectedUrl) => {
      const { device, server } = await renderScreen(CvPreviewScreen, createOwnerOptions());
      const exportButton = await screen.findByRole('button', { name: 'Export PDF' });
      await waitFor(() => expect(server.getRequests('POST /profile/share-link')).toHaveLength(1));
      server.setHandlers({ 'POST /profile/share-link': handler });

      await userEvent.press(exportButton);

      await waitFor(() => expect(device.share.shareFile).toHaveBeenCalled());
      const html = jest.mocked(device.print.createPdf).mock.lastCall?.[0].html;
      expect(html).toContain(expectedUrl);
      expect(html).not.toContain(SHARE_URL);
    },
  );

  it('says that the photo failed instead of exporting a CV without it', async () => {
    const options = createOwnerOptions({ photoUrl: 'https://lucarne.test/photo.webp' });
    const { device } = await renderScreen(CvPreviewScreen, options);
    jest.mocked(device.print.readImageDataUri).mockRejectedValue(new Error('Network error'));

    await userEvent.press(await screen.findByRole('button', { name: 'Export PDF' }));

    expect(await screen.findByText(/photo could not be loaded/)).toBeOnTheScreen();
    expect(device.share.shareFile).not.toHaveBeenCalled();
  });
});

describe('Share Profile', () => {
  it('copies the link', async () => {
    await renderScreen(ShareProfileScreen, createOwnerOptions());

    await userEvent.press(await screen.findByText('Copy the link'));

    expect(await screen.findByText('Link copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith(SHARE_URL);
  });

  it('warns that the link of a hidden profile does not open', async () => {
    await renderScreen(ShareProfileScreen, createOwnerOptions({ visibility: 'hidden' }));

    expect(await screen.findByText(/your link shows “Profile unavailable”/)).toBeOnTheScreen();
  });
});

describe('Player Detail', () => {
  it('shows "Profile unavailable" for a player who is not visible', async () => {
    await renderScreen(PlayerDetailScreen, {
      account: createTestAccount({ role: 'scout' }),
      params: { profileId: '42' },
      handlers: { 'GET /players/42': createProblemReply('profile_unavailable') },
    });

    expect(await screen.findByText('Profile unavailable')).toBeOnTheScreen();
  });
});

describe('Shared Profile', () => {
  it('offers no professional action to a signed-out visitor', async () => {
    await renderScreen(SharedProfileScreen, {
      account: null,
      params: { shareToken: 'token' },
      handlers: { 'GET /shared-profiles/token': createTestPlayer({ displayName: 'Awa Koné' }) },
    });

    expect(await screen.findByText('Awa Koné')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Download CV' })).toBeNull();
  });
});
