import type { PlayerProfile } from '../schemas/player-profile';
import { CONSENT_AGE } from './age';

type ProfileStatus = 'unsaved' | 'consentRequired' | 'hidden' | 'public';

/** Any result other than `public` is the reason why search and share links omit `profile`. */
export function getProfileStatus(
  profile: Pick<PlayerProfile, 'age' | 'guardianConsent' | 'visibility'>,
): ProfileStatus {
  if (profile.age === null) return 'unsaved';
  if (profile.age < CONSENT_AGE && profile.guardianConsent === null) return 'consentRequired';
  return profile.visibility;
}
