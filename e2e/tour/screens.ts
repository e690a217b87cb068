import type { ScreenName, TabParamList } from '../../apps/mobile/src/navigation/paramLists';
import { LONG_NAMES } from './records';
import type { Translation } from './translations';

export const VISITORS = ['player', 'club', 'scout', 'newUser', 'guest'] as const;

export interface ScreenRoute {
  visitor: (typeof VISITORS)[number];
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
    Welcome: { visitor: 'guest' },
    SharedProfile: { visitor: 'guest', deepLink: `/p/${shareToken}` },
    RolePicker: { visitor: 'newUser' },

    Profile: { visitor: 'player', tab: 'Profile' },
    ProfileEditor: { visitor: 'player', tab: 'Profile', buttons: [text.profile.editor.editTitle] },
    CvPreview: { visitor: 'player', tab: 'Profile', buttons: [shortcuts.cv] },
    ShareProfile: { visitor: 'player', tab: 'Profile', buttons: [shortcuts.share] },
    VideoManager: { visitor: 'player', tab: 'Profile', buttons: [shortcuts.videos] },
    VideoRecorder: { visitor: 'player', tab: 'Profile', buttons: [shortcuts.videos, text.videos.manager.add, text.videos.manager.record] },
    MediaGallery: { visitor: 'player', tab: 'Profile', buttons: ['Season highlights'] },
    Opportunities: { visitor: 'player', tab: 'Opportunities' },
    OpportunityDetail: { visitor: 'player', tab: 'Opportunities', buttons: [trial] },
    ClubPage: { visitor: 'player', tab: 'Opportunities', buttons: [trial, text.opportunities.detail.viewClub] },
    Applications: { visitor: 'player', tab: 'Applications' },
    Notifications: { visitor: 'player', tab: 'Applications', buttons: [text.navigation.notifications] },
    ApplicationDetail: { visitor: 'player', tab: 'Applications', buttons: [club] },
    BlockedUsers: { visitor: 'player', tab: 'Settings', buttons: [text.safety.blockedUsers.title] },

    Club: { visitor: 'club', tab: 'Club' },
    ClubEditor: { visitor: 'club', tab: 'Club', buttons: [text.club.edit] },
    ClubOpportunities: { visitor: 'club', tab: 'ClubOpportunities' },
    OpportunityEditor: { visitor: 'club', tab: 'ClubOpportunities', buttons: [text.opportunities.create] },
    Applicants: { visitor: 'club', tab: 'Applicants' },
    OpportunityApplicants: { visitor: 'club', tab: 'Applicants', buttons: [trial] },
    ApplicantDetail: { visitor: 'club', tab: 'Applicants', buttons: [trial, player] },

    PlayerSearch: { visitor: 'scout', tab: 'PlayerSearch' },
    PlayerDetail: { visitor: 'scout', tab: 'PlayerSearch', buttons: [player] },
    Shortlists: { visitor: 'scout', tab: 'Shortlists' },
    ShortlistDetail: { visitor: 'scout', tab: 'Shortlists', buttons: [shortlist] },
    Network: { visitor: 'scout', tab: 'Network' },
    MessageThread: { visitor: 'scout', tab: 'Network', buttons: [player] },
    Directory: { visitor: 'scout', tab: 'Network', buttons: [text.network.directory.open] },
    ProfessionalDetail: { visitor: 'scout', tab: 'Network', buttons: [text.network.directory.open, agent] },
    Settings: { visitor: 'scout', tab: 'Settings' },
    AccountEditor: { visitor: 'scout', tab: 'Settings', buttons: [text.settings.account.title] },
    ProProfileEditor: { visitor: 'scout', tab: 'Settings', buttons: [text.network.editor.title] },
    PersonalData: { visitor: 'scout', tab: 'Settings', buttons: [text.settings.personalData] },
    Credits: { visitor: 'scout', tab: 'Settings', buttons: [text.settings.credits.title] },
  };
}
