import type { Opportunity } from '@lucarne/contracts';
import { screen } from '@testing-library/react-native';

import { createTestOpportunity } from '../../../testing/fixtures/opportunity';
import { createTestProfile } from '../../../testing/fixtures/player';
import { renderScreen } from '../../../testing/renderScreen';
import { OpportunityCard } from './OpportunityCard';

const profile = createTestProfile({
  birthYear: 2009,
  positions: ['ST'],
  level: 'academy',
  genderCategory: 'women',
});

it.each<[string, Partial<Opportunity>]>([
  ['Matches your profile', {}],
  ['Men only', { genderCategory: 'men', minBirthYear: 2010 }],
  ['Not your age group', { minBirthYear: 2010 }],
  ['Not your position', { positions: ['GK'] }],
  ['Rejected', { application: { id: 'application', status: 'rejected' } }],
])('reads "%s" for %j', async (expectedText, fields) => {
  await renderScreen(() => (
    <OpportunityCard opportunity={createTestOpportunity(fields)} profile={profile} />
  ));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
