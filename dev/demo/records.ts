import { getLatestBirthDate, getUtcDate, type Opportunity } from '@lucarne/contracts';
import type { AppContext } from '@lucarne/server/context';
import { DAY_MS } from '@lucarne/server/infrastructure/clock';
import { createTestClub, type TestClub } from '@lucarne/server/testing/clubs';
import { uploadTestImage } from '@lucarne/server/testing/images';
import { createTestOpportunity } from '@lucarne/server/testing/opportunities';
import {
  createTestPlayer,
  updateTestProfile,
  type TestPlayer,
} from '@lucarne/server/testing/players';
import { requireSuccess } from '@lucarne/server/testing/test-client';
import { uploadTestVideo } from '@lucarne/server/testing/videos';

import type { DemoClub, DemoOpportunity } from './clubs';
import { createCrestImage, createShirtImage } from './images';
import { createCareerEntries, type DemoPlayer } from './players';

const SHIRT_NUMBERS = { GK: 1, FB: 2, CB: 4, DM: 6, W: 7, CM: 8, ST: 9, AM: 10 };

function getRelativeDate(dayOffset: number): string {
  return getUtcDate(new Date(Date.now() + dayOffset * DAY_MS));
}

function getCityHue(cityId: number): number {
  return cityId % 360;
}

export async function createDemoPlayer(
  context: AppContext,
  demoPlayer: DemoPlayer,
  clip: Buffer,
): Promise<TestPlayer> {
  const { age, clubNames, ...fields } = demoPlayer;
  const player = await createTestPlayer(context, {
    ...fields,
    birthDate: getLatestBirthDate(age, getRelativeDate(-60)),
    careerEntries: createCareerEntries(demoPlayer, new Date().getUTCFullYear()),
  });

  const shirtNumber = SHIRT_NUMBERS[fields.positions[0] ?? 'ST'];
  const photo = await uploadTestImage(
    player.client,
    await createShirtImage(getCityHue(fields.cityId), shirtNumber),
  );
  await updateTestProfile(player.client, { photoId: photo.id });
  await uploadTestVideo(player.client, clip, { title: 'Season highlights', shirtNumber });
  return player;
}

export function publishDemoOpportunity(
  club: TestClub,
  { daysUntilEvent, ...fields }: DemoOpportunity,
): Promise<Opportunity> {
  return createTestOpportunity(club, {
    ...fields,
    cityId: club.profile.cityId,
    eventDate: getRelativeDate(daysUntilEvent),
    deadline: getRelativeDate(daysUntilEvent - 4),
  });
}

export async function createDemoClub(
  context: AppContext,
  { opportunities, ...fields }: DemoClub,
): Promise<TestClub> {
  const club = await createTestClub(context, fields);
  const logo = await uploadTestImage(
    club.client,
    await createCrestImage(getCityHue(fields.cityId)),
  );
  await requireSuccess(club.client.put('/club', { ...fields, logoId: logo.id }));
  for (const opportunity of opportunities) await publishDemoOpportunity(club, opportunity);
  return club;
}
