import { LONG_NAMES } from './records';
import type { Step, TourScreenName } from './screens';
import type { Translation } from './translations';

/** By screen, the steps that open each kind of dialog, menu and picker. */
export function listDialogSteps(
  text: Translation,
): Partial<Record<TourScreenName, Record<string, Step[]>>> {
  const { applicants, filters, opportunities, profile, roster, safety, shortlists, videos } = text;
  const { more, back } = text.common.actions;
  const videoMenu = videos.manager.actionsFor.replace('{{title}}', '');

  // One screen per line reads as a table.
  // prettier-ignore
  return {
    RolePicker: { CountryPicker: [text.geo.country], AccountDeletion: [text.settings.deletion.action] },
    Profile: { Checklist: [profile.completion.title] },
    ProfileEditor: { CareerEntry: [profile.career.add], CountriesPicker: [profile.fields.relocationCountries] },
    VideoManager: { AddVideo: [videos.manager.add], VideoMenu: [videoMenu], VideoDetails: [videoMenu, videos.manager.edit] },
    NewVideo: { LeaveDraft: [back] },
    Opportunities: { OpportunityFilters: [filters.title] },
    OpportunityDetail: { VenueMap: [opportunities.detail.viewMap] },
    ClubPage: { Apply: ['midfielders', opportunities.apply.action] },
    BlockedUsers: { Confirmation: [safety.unblock.action] },
    OpportunityEditor: { PinPicker: [opportunities.fields.geo] },
    OpportunityApplicants: { Sort: [applicants.sort.newest], OpportunityMenu: [more], Cancellation: [more, opportunities.cancel.action] },
    ApplicantDetail: { DecisionNote: [applicants.note.add], PrivateNote: [applicants.privateNote.add] },
    ClosedApplicants: { RemainingRejection: [applicants.remaining.action], BulkDecision: [applicants.selection.start, applicants.selection.selectAll, applicants.decisions.accepted.action] },
    Roster: { FirstBib: [roster.bib.next.replace('{{number}}', '1')], RosterEntry: [LONG_NAMES.player], RosterMenu: [more], SentAnnouncements: [more, roster.announcement.sent] },
    RosterInvite: { ArrivalTime: [roster.arrivalTime.action], Announcement: [roster.announcement.action] },
    RosterResults: { Outcome: [roster.outcome.called_back.action] },
    InvitablePlayer: { Invitation: [opportunities.invite.action] },
    PlayerSearch: { PlayerFilters: [filters.title, filters.more], CityFilter: [filters.title, filters.more, text.geo.city], SaveToShortlist: [shortlists.save.action] },
    PlayerDetail: { SafetyMenu: [safety.menu], Report: [safety.menu, safety.report.targets.user], Block: [safety.menu, safety.block.action] },
    ShortlistDetail: { ShortlistMenu: [more], ShortlistName: [more, shortlists.rename], ShortlistNote: ['Quick over'] },
    MessageThread: { MessageMenu: ['Saturday at 3 pm'] },
    AccountEditor: { CityPicker: [text.geo.city] },
  };
}
