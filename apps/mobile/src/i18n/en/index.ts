import { applicants } from './applicants';
import { applications } from './applications';
import { auth } from './auth';
import { club } from './club';
import { common } from './common';
import { cv } from './cv';
import { documents } from './documents';
import { filters } from './filters';
import { football } from './football';
import { geo } from './geo';
import { moments } from './moments';
import { navigation } from './navigation';
import { network } from './network';
import { notifications } from './notifications';
import { opportunities } from './opportunities';
import { outbox } from './outbox';
import { profile } from './profile';
import { requests } from './requests';
import { roster } from './roster';
import { safety } from './safety';
import { search } from './search';
import { settings } from './settings';
import { share } from './share';
import { shortlists } from './shortlists';
import { trialPass } from './trialPass';
import { verification } from './verification';
import { videos } from './videos';

export const en = {
  applicants,
  applications,
  auth,
  club,
  common,
  cv,
  documents,
  filters,
  football,
  geo,
  moments,
  navigation,
  network,
  notifications,
  opportunities,
  outbox,
  profile,
  requests,
  roster,
  safety,
  search,
  settings,
  share,
  shortlists,
  trialPass,
  verification,
  videos,
};
