import type { applications as english } from '../en/applications';
import { football } from './football';

export const applications: typeof english = {
  detailTitle: 'Candidature',
  browse: 'Trouver un essai',
  empty: {
    title: 'Aucune candidature',
    message: 'Postulez à un essai, puis suivez ici la réponse du club.',
  },
  statuses: {
    ...football.applicationStatuses,
    called_back: 'À revoir',
    not_retained: 'Profil non retenu',
    removed: 'Opportunité retirée',
    cancelled: 'Événement annulé',
    closed_undecided: 'Clôturée sans décision',
    ended: 'Événement terminé',
    ended_undecided: 'Terminé, sans réponse',
    club_unavailable: 'Club indisponible',
  },
  explanations: {
    submitted: 'Le club a reçu votre candidature. Une notification vous annoncera sa réponse.',
    in_review: 'Le club étudie votre profil et vos vidéos.',
    shortlisted: 'Vous faites partie de la présélection. La décision finale reste à venir.',
    accepted:
      'Le club veut vous voir jouer. La participation est gratuite\u00a0: ne payez personne.',
    rejected: 'Le club n’a pas retenu votre candidature cette fois. D’autres clubs recrutent.',
    withdrawn: 'Vous avez retiré cette candidature et ne pouvez plus postuler à cette opportunité.',
    called_back: 'Le club veut vous revoir. Cela reste gratuit\u00a0: ne payez personne.',
    not_retained: 'Le club ne donne pas suite cette fois. D’autres clubs recrutent.',
    removed: 'Lucarne a retiré cette opportunité. Ne vous déplacez pas et ne payez personne.',
    cancelled: 'Cet événement n’aura pas lieu. Ne vous déplacez pas.',
    closed_undecided:
      'Les candidatures sont clôturées et le club n’a pas répondu à la vôtre. S’il le fait, vous recevrez une notification.',
    club_unavailable:
      'Ce club n’est plus joignable sur Lucarne. Ne vous déplacez pas et ne payez personne en son nom.',
    ended: 'Cet événement a eu lieu. Si le club donne suite, vous recevrez une notification.',
    ended_undecided:
      'Cet événement a eu lieu sans que le club vous convoque. D’autres clubs recrutent.',
  },
  seenByClub: 'Vue par le club',
  cancellationReason: 'Motif\u00a0: {{reason}}',
  viewOpportunity: 'Voir l’opportunité',
  history: 'Historique',
  changes: {
    title: 'Modification du club',
    oldValue: 'Avant\u00a0: {{value}}',
    noValue: 'Non précisé',
    pinMoved: 'Déplacé',
  },
  clubNote: 'Mot du club',
  ownMessage: 'Votre message',
  attendance: {
    title: 'Serez-vous là\u00a0?',
    hint: 'Si vous ne venez pas, votre place est libérée pour quelqu’un d’autre.',
    pending: 'À confirmer',
    confirmed: 'Présence confirmée',
    declined: 'Désistement',
    answers: { confirmed: 'Je serai là', declined: 'Je me désiste' },
  },
  withdraw: {
    action: 'Retirer ma candidature',
    title: 'Retirer votre candidature\u00a0?',
    message: 'C’est définitif\u00a0: vous ne pourrez plus postuler à cette opportunité.',
    confirm: 'Retirer',
    cancel: 'La garder',
    success: 'Candidature retirée',
  },
};
