import { ApplicantDetailScreen } from '@/screens/applicants/ApplicantDetailScreen';
import { OpportunityApplicantsScreen } from '@/screens/applicants/OpportunityApplicantsScreen';
import { ApplicationDetailScreen } from '@/screens/applications/ApplicationDetailScreen';
import { ClubEditorScreen } from '@/screens/club/ClubEditorScreen';
import { ClubPageScreen } from '@/screens/club/ClubPageScreen';
import { DirectoryScreen } from '@/screens/network/DirectoryScreen';
import { MessageThreadScreen } from '@/screens/network/MessageThreadScreen';
import { NetworkScreen } from '@/screens/network/NetworkScreen';
import { ProfessionalDetailScreen } from '@/screens/network/ProfessionalDetailScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { OpportunityDetailScreen } from '@/screens/opportunities/OpportunityDetailScreen';
import { OpportunityEditorScreen } from '@/screens/opportunities/OpportunityEditorScreen';
import { ShareOpportunityScreen } from '@/screens/opportunities/ShareOpportunityScreen';
import { PlayerDetailScreen } from '@/screens/players/PlayerDetailScreen';
import { CvPreviewScreen } from '@/screens/profile/CvPreviewScreen';
import { ProfileEditorScreen } from '@/screens/profile/ProfileEditorScreen';
import { ShareProfileScreen } from '@/screens/profile/ShareProfileScreen';
import { RosterScreen } from '@/screens/roster/RosterScreen';
import { AccountEditorScreen } from '@/screens/settings/AccountEditorScreen';
import { BlockedUsersScreen } from '@/screens/settings/BlockedUsersScreen';
import { CreditsScreen } from '@/screens/settings/CreditsScreen';
import { PersonalDataScreen } from '@/screens/settings/PersonalDataScreen';
import { ScoutAgentProfileEditorScreen } from '@/screens/settings/ScoutAgentProfileEditorScreen';
import { VerificationScreen } from '@/screens/settings/VerificationScreen';
import { ShortlistDetailScreen } from '@/screens/shortlists/ShortlistDetailScreen';
import { ShortlistsScreen } from '@/screens/shortlists/ShortlistsScreen';
import { MomentEditorScreen } from '@/screens/videos/MomentEditorScreen';
import { NewVideoScreen } from '@/screens/videos/NewVideoScreen';
import { VideoManagerScreen } from '@/screens/videos/VideoManagerScreen';
import { VideoRecorderScreen } from '@/screens/videos/VideoRecorderScreen';

import { RoleTabs } from './RoleTabs';
import { Stack } from './Stack';

export const signedInScreens = (
  <>
    <Stack.Screen name="Home" component={RoleTabs} />
    <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
    <Stack.Screen name="CvPreview" component={CvPreviewScreen} />
    <Stack.Screen name="ShareProfile" component={ShareProfileScreen} />
    <Stack.Screen name="PlayerDetail" component={PlayerDetailScreen} />
    <Stack.Screen name="VideoManager" component={VideoManagerScreen} />
    <Stack.Screen name="VideoRecorder" component={VideoRecorderScreen} />
    <Stack.Screen name="MomentEditor" component={MomentEditorScreen} />
    <Stack.Screen name="NewVideo" component={NewVideoScreen} />
    <Stack.Screen name="ClubEditor" component={ClubEditorScreen} />
    <Stack.Screen name="ClubPage" component={ClubPageScreen} />
    <Stack.Screen name="OpportunityDetail" component={OpportunityDetailScreen} />
    <Stack.Screen name="OpportunityEditor" component={OpportunityEditorScreen} />
    <Stack.Screen name="ShareOpportunity" component={ShareOpportunityScreen} />
    <Stack.Screen name="ApplicationDetail" component={ApplicationDetailScreen} />
    <Stack.Screen name="OpportunityApplicants" component={OpportunityApplicantsScreen} />
    <Stack.Screen name="ApplicantDetail" component={ApplicantDetailScreen} />
    <Stack.Screen name="Roster" component={RosterScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Shortlists" component={ShortlistsScreen} />
    <Stack.Screen name="ShortlistDetail" component={ShortlistDetailScreen} />
    <Stack.Screen name="Network" component={NetworkScreen} />
    <Stack.Screen name="Directory" component={DirectoryScreen} />
    <Stack.Screen name="ProfessionalDetail" component={ProfessionalDetailScreen} />
    <Stack.Screen name="MessageThread" component={MessageThreadScreen} />
    <Stack.Screen name="AccountEditor" component={AccountEditorScreen} />
    <Stack.Screen name="ScoutAgentProfileEditor" component={ScoutAgentProfileEditorScreen} />
    <Stack.Screen name="Verification" component={VerificationScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="PersonalData" component={PersonalDataScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
  </>
);
