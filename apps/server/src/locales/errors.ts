import { type ErrorCode, type Language, MAX_OPEN_OPPORTUNITIES } from '@lucarne/contracts';

import type { AppError } from '../errors';
import type { RateLimitName } from '../infrastructure/rate-limits';

export const ERROR_MESSAGES: Record<ErrorCode, Record<Language, string>> = {
  invalid_input: {
    en: 'Some information is missing or incorrect.',
    fr: 'Certaines informations sont manquantes ou incorrectes.',
  },
  invalid_cursor: {
    en: 'This list has changed. Refresh it.',
    fr: 'Cette liste a changé. Actualisez-la.',
  },
  unauthenticated: { en: 'Sign in again to continue.', fr: 'Reconnectez-vous pour continuer.' },
  account_required: {
    en: 'Choose your role to continue.',
    fr: 'Choisissez votre rôle pour continuer.',
  },
  role_forbidden: {
    en: 'Your type of account cannot do this.',
    fr: 'Votre type de compte ne permet pas cette action.',
  },
  not_found: { en: 'This is no longer available.', fr: 'Ce contenu n’est plus disponible.' },
  body_too_large: { en: 'What you sent is too large.', fr: 'Votre envoi est trop volumineux.' },
  unsupported_media_type: {
    en: 'This format is not supported.',
    fr: 'Ce format n’est pas pris en charge.',
  },
  range_not_satisfiable: {
    en: 'This part of the file does not exist.',
    fr: 'Cette partie du fichier n’existe pas.',
  },
  rate_limited: {
    en: 'Too many attempts. Try again in {wait}.',
    fr: 'Trop de tentatives. Réessayez dans {wait}.',
  },
  internal_error: {
    en: 'Something went wrong on our side. Try again.',
    fr: 'Un problème est survenu de notre côté. Réessayez.',
  },
  service_unavailable: {
    en: 'Lucarne is unavailable for the moment. Try again shortly.',
    fr: 'Lucarne est momentanément indisponible. Réessayez dans un instant.',
  },
  storage_full: {
    en: 'Lucarne cannot store more files right now. Try again later.',
    fr: 'Lucarne ne peut plus stocker de fichiers pour le moment. Réessayez plus tard.',
  },

  email_not_confirmed: {
    en: 'Confirm your email address first, with the link that we send you.',
    fr: 'Confirmez d’abord votre adresse e-mail, avec le lien que nous vous envoyons.',
  },
  account_already_exists: {
    en: 'You have already chosen your role.',
    fr: 'Vous avez déjà choisi votre rôle.',
  },

  profile_unavailable: { en: 'Profile unavailable', fr: 'Profil indisponible' },
  profile_modified: {
    en: 'Your profile has since been changed on another phone.',
    fr: 'Votre profil a été modifié entre-temps sur un autre téléphone.',
  },
  profile_incomplete: {
    en: 'Complete and save your profile first.',
    fr: 'Complétez et enregistrez d’abord votre profil.',
  },
  image_too_large: {
    en: 'This image is too large. Choose a smaller one.',
    fr: 'Cette image est trop grande. Choisissez-en une plus petite.',
  },
  image_unsupported: {
    en: 'This image cannot be read. Use a JPEG, PNG or WebP file.',
    fr: 'Cette image est illisible. Utilisez un fichier JPEG, PNG ou WebP.',
  },

  upload_range_invalid: {
    en: 'This part of the video does not match the upload.',
    fr: 'Cette partie de la vidéo ne correspond pas à l’envoi.',
  },
  video_too_long: {
    en: 'A video can last 3 minutes at most.',
    fr: 'Une vidéo ne peut pas dépasser 3 minutes.',
  },
  video_limit_reached: {
    en: 'You already have 10 videos. Delete one to add another.',
    fr: 'Vous avez déjà 10 vidéos. Supprimez-en une pour en ajouter une autre.',
  },
  upload_offset_mismatch: {
    en: 'An earlier part of the video is missing.',
    fr: 'Il manque une partie précédente de la vidéo.',
  },
  video_too_large: {
    en: 'A video can be 300 MB at most.',
    fr: 'Une vidéo ne peut pas dépasser 300 Mo.',
  },
  upload_locked: {
    en: 'This video is already being sent.',
    fr: 'Cette vidéo est déjà en cours d’envoi.',
  },

  opportunity_closed: { en: 'This opportunity is closed.', fr: 'Cette opportunité est clôturée.' },
  opportunity_cancelled: {
    en: 'This opportunity has been cancelled.',
    fr: 'Cette opportunité a été annulée.',
  },
  opportunity_limit_reached: {
    en: `A club can have ${MAX_OPEN_OPPORTUNITIES.unverified} open opportunities, or ${MAX_OPEN_OPPORTUNITIES.verified} once verified. Close one to publish this one.`,
    fr: `Un club peut avoir ${MAX_OPEN_OPPORTUNITIES.unverified} opportunités ouvertes, ou ${MAX_OPEN_OPPORTUNITIES.verified} une fois vérifié. Clôturez-en une pour publier celle-ci.`,
  },
  opportunity_not_published: {
    en: 'This opportunity is still a draft.',
    fr: 'Cette opportunité est encore un brouillon.',
  },
  opportunity_already_published: {
    en: 'A published opportunity cannot be deleted. Close or cancel it instead.',
    fr: 'Une opportunité publiée ne peut pas être supprimée. Clôturez-la ou annulez-la.',
  },
  deadline_passed: {
    en: 'The deadline to apply has passed.',
    fr: 'La date limite de candidature est dépassée.',
  },
  age_out_of_range: {
    en: 'Your age is outside the range for this opportunity.',
    fr: 'Votre âge ne correspond pas à la tranche demandée.',
  },
  guardian_consent_required: {
    en: 'Under 16, you need a parent’s or guardian’s consent.',
    fr: 'Avant 16 ans, l’accord d’un parent ou d’un tuteur est nécessaire.',
  },
  club_not_verified: {
    en: 'Under 16, you can apply only to verified clubs. Choose one, or ask this club to get verified.',
    fr: 'Avant 16 ans, vous ne pouvez postuler qu’auprès de clubs vérifiés. Choisissez-en un, ou demandez à ce club de se faire vérifier.',
  },
  application_already_exists: {
    en: 'You have already applied to this opportunity.',
    fr: 'Vous avez déjà postulé à cette opportunité.',
  },
  application_already_decided: {
    en: 'The club has made a decision, so you can no longer withdraw.',
    fr: 'Le club a pris une décision : vous ne pouvez plus retirer votre candidature.',
  },
  application_hidden: {
    en: 'The club can no longer see your profile, so you cannot confirm your attendance.',
    fr: 'Le club n’a plus accès à votre profil\u00a0: vous ne pouvez pas confirmer votre présence.',
  },
  places_filled: {
    en: 'Your place has gone to another player, and no other is free.',
    fr: 'Votre place a été attribuée à quelqu’un d’autre, et il n’en reste aucune.',
  },
  event_over: { en: 'This event is over.', fr: 'Cet événement est terminé.' },
  invitation_not_allowed: {
    en: 'Only a verified club can invite a player under 18. Request verification in Settings.',
    fr: 'Seul un club vérifié peut inviter un joueur de moins de 18\u00a0ans. Demandez la vérification dans les réglages.',
  },
  invitee_already_applied: {
    en: 'This player has already applied to this opportunity.',
    fr: 'Ce joueur a déjà postulé à cette opportunité.',
  },
  invitee_age_out_of_range: {
    en: 'This player is outside the age range of this opportunity.',
    fr: 'Ce joueur est hors de la tranche d’âge de cette opportunité.',
  },
  application_not_accepted: {
    en: 'You can confirm attendance only once you are accepted.',
    fr: 'Vous ne pouvez confirmer votre présence qu’une fois votre candidature acceptée.',
  },
  status_transition_invalid: {
    en: 'This application can no longer be given that status.',
    fr: 'Cette candidature ne peut plus recevoir ce statut.',
  },

  announcement_selects_minor: {
    en: 'Your selection includes a player under 18. Until your club is verified, write to everyone instead.',
    fr: 'Votre sélection comprend un joueur de moins de 18\u00a0ans. Tant que votre club n’est pas vérifié, écrivez plutôt à tous.',
  },
  announcement_has_no_recipient: {
    en: 'None of the selected players is still on the roster.',
    fr: 'Aucun des joueurs sélectionnés ne figure encore sur la feuille de présence.',
  },
  player_not_on_roster: {
    en: 'Only an accepted player can be checked in or rated.',
    fr: 'Seul un joueur accepté peut être pointé ou évalué.',
  },
  event_not_started: {
    en: 'You can send results from the day of the event.',
    fr: 'Vous pourrez envoyer les résultats à partir du jour de l’événement.',
  },

  connection_not_allowed: {
    en: 'Agents and players under 18 cannot connect.',
    fr: 'Les agents et les joueurs de moins de 18 ans ne peuvent pas entrer en contact.',
  },
  verification_required: {
    en: 'Only verified clubs and scouts can contact a player under 18. Request verification in Settings.',
    fr: 'Seuls les clubs et recruteurs vérifiés peuvent contacter les moins de 18 ans. Demandez la vérification dans les réglages.',
  },
  professional_not_verified: {
    en: 'Under 18, you can connect only with verified clubs and scouts. Find them in the directory.',
    fr: 'Avant 18 ans, vous ne pouvez contacter que des clubs et recruteurs vérifiés. Trouvez-les dans l’annuaire.',
  },
  connection_already_exists: {
    en: 'You are already connected, or your request is pending.',
    fr: 'Vous êtes déjà en contact, ou votre demande est en attente.',
  },
  connection_recently_declined: {
    en: 'A declined request can be sent again after 30 days.',
    fr: 'Une demande refusée peut être renvoyée après 30 jours.',
  },
  connection_not_pending: {
    en: 'This request has already been answered.',
    fr: 'Cette demande a déjà reçu une réponse.',
  },
  connection_not_accepted: {
    en: 'You can send messages once the request is accepted.',
    fr: 'Vous pourrez envoyer des messages une fois la demande acceptée.',
  },
};

const SEARCH_LIMIT_MESSAGES = {
  en: 'You have seen today’s maximum of players for an account that is not verified. Request verification in Settings, or try again in {wait}.',
  fr: 'Vous avez vu le maximum quotidien de profils pour un compte non vérifié. Demandez la vérification dans les réglages, ou réessayez dans {wait}.',
};

/** Rounds up, so that a retry after the stated time succeeds. Both languages use these symbols. */
function formatWait(waitSec: number): string {
  const minuteCount = Math.ceil(waitSec / 60);
  return minuteCount < 120 ? `${minuteCount} min` : `${Math.ceil(minuteCount / 60)} h`;
}

export function formatErrorMessage({ code, extensions }: AppError, language: Language): string {
  const isSearchLimit = extensions.limit === ('unverifiedSearchResult' satisfies RateLimitName);
  const message = (isSearchLimit ? SEARCH_LIMIT_MESSAGES : ERROR_MESSAGES[code])[language];
  return message.replace('{wait}', () => formatWait(Number(extensions.retryAfterSec)));
}
