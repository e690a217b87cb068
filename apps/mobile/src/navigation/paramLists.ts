import type { ApplicationStatus, OpportunityGroup, PlayerDetail } from '@lucarne/contracts';

// No path alias or React Native type: the end-to-end tour imports this file too.
import type { ApplicantParams } from '../utils/searchFilters';

type NetworkParams = { tab: 'contacts' | 'incoming' | 'outgoing' } | undefined;

export type TabParamList = {
  Profile: undefined;
  Opportunities: undefined;
  Applications: undefined;
  PlayerSearch: undefined;
  Shortlists: undefined;
  Network: NetworkParams;
  Club: undefined;
  /** `group` is the selected top tab. */
  ClubOpportunities: { group: OpportunityGroup } | undefined;
  Applicants: undefined;
  Settings: undefined;
};

export type SignedOutParamList = {
  Welcome: undefined;
  RolePicker: undefined;
};

export type ProfileEditorField =
  'photoId' | 'guardianConsent' | 'heightCm' | 'careerEntries' | 'objectives' | 'visibility';

export type SignedInParamList = {
  /** `field` is scrolled into view when the editor opens. */
  ProfileEditor: { field?: ProfileEditorField } | undefined;
  /** Without `profileId`, the signed-in player's own CV. */
  CvPreview: { profileId: string } | undefined;
  ShareProfile: undefined;
  PlayerDetail: { profileId: string };
  VideoManager: undefined;
  VideoRecorder: undefined;
  /** Like NewVideo, it edits the one video draft of the store. */
  MomentEditor: undefined;
  NewVideo: undefined;
  ClubEditor: undefined;
  ClubPage: { clubId: string };
  OpportunityDetail: { opportunityId: string };
  /** Without `opportunityId`, a new opportunity. With `isCopy`, a new one with that one's details. */
  OpportunityEditor: { opportunityId: string; isCopy?: boolean } | undefined;
  ShareOpportunity: { opportunityId: string };
  ApplicationDetail: { applicationId: string };
  OpportunityApplicants: { opportunityId: string; status?: ApplicationStatus };
  /** Next and previous follow the list of `listParams`, which has `totalCount` rows. */
  ApplicantDetail: { applicationId: string; listParams?: ApplicantParams; totalCount?: number };
  Roster: { opportunityId: string };
  Notifications: undefined;
  /** Also a tab. The stack route serves the roles and screens that cannot reach that tab. */
  Shortlists: undefined;
  ShortlistDetail: { shortlistId: string };
  /** Also a tab, like Shortlists. */
  Network: NetworkParams;
  Directory: { isVerified: true } | undefined;
  ProfessionalDetail: { userId: string };
  MessageThread: { connectionId: string };
  AccountEditor: undefined;
  ScoutAgentProfileEditor: undefined;
  Verification: undefined;
  BlockedUsers: undefined;
  PersonalData: undefined;
  Credits: undefined;
};

/** Available signed in or not. */
export type PublicParamList = {
  SharedProfile: { shareToken: string };
  /** Without `videoId`, the gallery opens on the photo. */
  MediaGallery: {
    player: Pick<PlayerDetail, 'userId' | 'displayName' | 'photoUrl' | 'videos'>;
    videoId?: string;
  };
};

export type ScreenName = keyof (TabParamList &
  SignedOutParamList &
  SignedInParamList &
  PublicParamList);
