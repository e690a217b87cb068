import type { ScreenName, TabParamList } from '../../apps/mobile/src/navigation/paramLists';
import { LONG_NAMES } from './records';
import type { Translation } from './translations';

export const USER_TYPES = ['player', 'club', 'scout', 'newUser', 'guest'] as const;

/** Part of the name of a button, another control to press, or a button that asks for a video. */
export type Step =
  | string
  | RegExp
  | { role: 'tab' | 'checkbox' | 'textbox'; name: string }
  | { videoButton: string };

export interface ScreenRoute {
  userType: (typeof USER_TYPES)[number];
  deepLink?: string;
  tab?: keyof TabParamList;
  /** Without `deepLink` and `tab`, they start from the previous screen of this `userType`. */
  steps?: Step[];
}

export type TourScreenName = keyof ReturnType<typeof listScreenRoutes>;

/** How to reach each screen. A route that is missing here fails the type check. */
export function listScreenRoutes(
  text: Translation,
  shareToken: string,
): Record<
  | ScreenName
  | 'TrialPass'
  | 'RosterInvite'
  | 'RosterResults'
  | 'ClosedApplicants'
  | 'InvitablePlayer',
  ScreenRoute
> {
  const { player, club, agent, trial, currentTrial, shortlist } = LONG_NAMES;
  const { shortcuts } = text.profile;
  const videos = new RegExp(`^${shortcuts.videos}`);

  // One route per line reads as a table.
  // prettier-ignore
  return {
    Welcome: { userType: 'guest' },
    SharedProfile: { userType: 'guest', deepLink: `/p/${shareToken}` },
    RolePicker: { userType: 'newUser' },

    Profile: { userType: 'player', tab: 'Profile' },
    ProfileEditor: { userType: 'player', tab: 'Profile', steps: [text.profile.editor.editTitle] },
    CvPreview: { userType: 'player', tab: 'Profile', steps: [shortcuts.cv] },
    ShareProfile: { userType: 'player', tab: 'Profile', steps: [shortcuts.share] },
    VideoManager: { userType: 'player', tab: 'Profile', steps: [videos] },
    VideoRecorder: { userType: 'player', tab: 'Profile', steps: [videos, text.videos.manager.add, text.videos.manager.record] },
    MediaGallery: { userType: 'player', tab: 'Profile', steps: ['Season highlights'] },
    Opportunities: { userType: 'player', tab: 'Opportunities' },
    OpportunityDetail: { userType: 'player', tab: 'Opportunities', steps: [trial] },
    ClubPage: { userType: 'player', tab: 'Opportunities', steps: [trial, club] },
    ShareOpportunity: { userType: 'player', tab: 'Opportunities', steps: [trial, text.opportunities.share.title] },
    Applications: { userType: 'player', tab: 'Applications' },
    Notifications: { userType: 'player', tab: 'Applications', steps: [text.navigation.notifications] },
    ApplicationDetail: { userType: 'player', tab: 'Applications', steps: [trial] },
    TrialPass: { userType: 'player', tab: 'Applications', steps: [currentTrial] },
    BlockedUsers: { userType: 'player', tab: 'Settings', steps: [text.safety.blockedUsers.title] },
    NewVideo: { userType: 'player', tab: 'Profile', steps: [videos, text.videos.manager.add, { videoButton: text.videos.manager.pick }, { role: 'textbox', name: text.videos.details.title }] },
    MomentEditor: { userType: 'player', steps: [text.moments.choose, text.moments.keep] },

    Club: { userType: 'club', tab: 'Club' },
    ClubEditor: { userType: 'club', tab: 'Club', steps: [text.club.edit] },
    ClubOpportunities: { userType: 'club', tab: 'ClubOpportunities' },
    OpportunityEditor: { userType: 'club', tab: 'ClubOpportunities', steps: [text.opportunities.create] },
    Applicants: { userType: 'club', tab: 'Applicants' },
    OpportunityApplicants: { userType: 'club', tab: 'Applicants', steps: [trial] },
    ApplicantDetail: { userType: 'club', tab: 'Applicants', steps: [trial, player] },
    ClosedApplicants: { userType: 'club', tab: 'Applicants', steps: [currentTrial] },
    Roster: { userType: 'club', tab: 'ClubOpportunities', steps: [text.roster.open] },
    RosterInvite: { userType: 'club', steps: [{ role: 'tab', name: text.roster.tabs.invite }] },
    RosterResults: { userType: 'club', steps: [{ role: 'tab', name: text.roster.tabs.results }, { role: 'checkbox', name: player }] },
    InvitablePlayer: { userType: 'club', tab: 'PlayerSearch', steps: [player] },

    PlayerSearch: { userType: 'scout', tab: 'PlayerSearch' },
    PlayerDetail: { userType: 'scout', tab: 'PlayerSearch', steps: [player] },
    Shortlists: { userType: 'scout', tab: 'Shortlists' },
    ShortlistDetail: { userType: 'scout', tab: 'Shortlists', steps: [shortlist] },
    Network: { userType: 'scout', tab: 'Network' },
    MessageThread: { userType: 'scout', tab: 'Network', steps: [player] },
    Directory: { userType: 'scout', tab: 'Network', steps: [text.network.directory.open] },
    ProfessionalDetail: { userType: 'scout', tab: 'Network', steps: [text.network.directory.open, agent] },
    Settings: { userType: 'scout', tab: 'Settings' },
    AccountEditor: { userType: 'scout', tab: 'Settings', steps: [text.settings.account.title] },
    ScoutAgentProfileEditor: { userType: 'scout', tab: 'Settings', steps: [text.network.editor.title] },
    Verification: { userType: 'scout', tab: 'Settings', steps: [text.verification.title] },
    PersonalData: { userType: 'scout', tab: 'Settings', steps: [text.settings.personalData] },
    Credits: { userType: 'scout', tab: 'Settings', steps: [text.settings.credits.title] },
  };
}
