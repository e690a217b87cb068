import type { ScreenName, TabParamList } from '../../apps/mobile/src/navigation/paramLists';
import { LONG_NAMES } from './records';
import type { Translation } from './translations';

export const USER_TYPES = ['player', 'club', 'scout', 'newUser', 'guest'] as const;

export interface ScreenRoute {
  userType: (typeof USER_TYPES)[number];
  deepLink?: string;
  tab?: keyof TabParamList;
  /** Part of the name of each button to press, in order. */
  buttons?: string[];
}

/** How to reach each screen. A route that is missing here fails the type check. */
export function listScreenRoutes(
  text: Translation,
  shareToken: string,
): Record<ScreenName, ScreenRoute> {
  const { player, club, agent, trial, shortlist } = LONG_NAMES;
  const { shortcuts } = text.profile;

  // One route per line reads as a table.
  // prettier-ignore
  return {
    Welcome: { userType: 'guest' },
    SharedProfile: { userType: 'guest', deepLink: `/p/${shareToken}` },
    RolePicker: { userType: 'newUser' },

    Profile: { userType: 'player', tab: 'Profile' },
    ProfileEditor: { userType: 'player', tab: 'Profile', buttons: [text.profile.editor.editTitle] },
    CvPreview: { userType: 'player', tab: 'Profile', buttons: [shortcuts.cv] },
    ShareProfile: { userType: 'player', tab: 'Profile', buttons: [shortcuts.share] },
    VideoManager: { userType: 'player', tab: 'Profile', buttons: [shortcuts.videos] },
    VideoRecorder: { userType: 'player', tab: 'Profile', buttons: [shortcuts.videos, text.videos.manager.add, text.videos.manager.record] },
    MediaGallery: { userType: 'player', tab: 'Profile', buttons: ['Season highlights'] },
    Opportunities: { userType: 'player', tab: 'Opportunities' },
    OpportunityDetail: { userType: 'player', tab: 'Opportunities', buttons: [trial] },
    ClubPage: { userType: 'player', tab: 'Opportunities', buttons: [trial, club] },
    ShareOpportunity: { userType: 'player', tab: 'Opportunities', buttons: [trial, text.opportunities.share.title] },
    Applications: { userType: 'player', tab: 'Applications' },
    Notifications: { userType: 'player', tab: 'Applications', buttons: [text.navigation.notifications] },
    ApplicationDetail: { userType: 'player', tab: 'Applications', buttons: [club] },
    BlockedUsers: { userType: 'player', tab: 'Settings', buttons: [text.safety.blockedUsers.title] },

    Club: { userType: 'club', tab: 'Club' },
    ClubEditor: { userType: 'club', tab: 'Club', buttons: [text.club.edit] },
    ClubOpportunities: { userType: 'club', tab: 'ClubOpportunities' },
    OpportunityEditor: { userType: 'club', tab: 'ClubOpportunities', buttons: [text.opportunities.create] },
    Applicants: { userType: 'club', tab: 'Applicants' },
    OpportunityApplicants: { userType: 'club', tab: 'Applicants', buttons: [trial] },
    ApplicantDetail: { userType: 'club', tab: 'Applicants', buttons: [trial, player] },

    PlayerSearch: { userType: 'scout', tab: 'PlayerSearch' },
    PlayerDetail: { userType: 'scout', tab: 'PlayerSearch', buttons: [player] },
    Shortlists: { userType: 'scout', tab: 'Shortlists' },
    ShortlistDetail: { userType: 'scout', tab: 'Shortlists', buttons: [shortlist] },
    Network: { userType: 'scout', tab: 'Network' },
    MessageThread: { userType: 'scout', tab: 'Network', buttons: [player] },
    Directory: { userType: 'scout', tab: 'Network', buttons: [text.network.directory.open] },
    ProfessionalDetail: { userType: 'scout', tab: 'Network', buttons: [text.network.directory.open, agent] },
    Settings: { userType: 'scout', tab: 'Settings' },
    AccountEditor: { userType: 'scout', tab: 'Settings', buttons: [text.settings.account.title] },
    ScoutAgentProfileEditor: { userType: 'scout', tab: 'Settings', buttons: [text.network.editor.title] },
    Verification: { userType: 'scout', tab: 'Settings', buttons: [text.verification.title] },
    PersonalData: { userType: 'scout', tab: 'Settings', buttons: [text.settings.personalData] },
    Credits: { userType: 'scout', tab: 'Settings', buttons: [text.settings.credits.title] },
  };
}
