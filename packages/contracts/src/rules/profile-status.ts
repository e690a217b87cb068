import type { PlayerProfile } from '../schemas/player-profile';
import { CONSENT_AGE } from './age';

type ProfileStatus = 'unsaved' | 'consentRequired' | 'hidden' | 'public';

/** Tells the owner why a profile is not visible. Only a `public` one is in search and on links. */
export function getProfileStatus(
  profile: Pick<PlayerProfile, 'age' | 'guardianConsent' | 'visibility'>,
): ProfileStatus {
  if (profile.age === null) return 'unsaved';
  if (profile.age < CONSENT_AGE && profile.guardianConsent === null) return 'consentRequired';
  return profile.visibility;
}
