import type { verification as english } from '../en/verification';

export const verification: typeof english = {
  label: { verified: 'Vérifié', unverified: 'Non vérifié' },
  claimedOrganisation: 'Dit travailler pour {{organisation}}',
  notChecked: 'Lucarne n’a pas vérifié qui gère ce compte.',
  directoryFilter: 'Vérifiés',
  title: 'Vérification',
  action: 'Demander la vérification',
  unverifiedTitle: 'Montrez aux joueurs qui vous êtes',
  verifiedTitle: 'Les joueurs savent qui vous êtes',
  benefits: {
    label: '« Vérifié » s’affiche à côté de votre nom',
    minors: 'Voyez les moins de 16 ans, contactez les moins de 18 ans',
    opportunities: '{{verified}} opportunités ouvertes au lieu de {{unverified}}',
    search: 'Recherchez sans limite quotidienne',
  },
  statuses: {
    pending: {
      title: 'Demande envoyée le {{date}}',
      message: 'Nous examinons vos justificatifs. Une notification vous donnera la réponse.',
    },
    verified: {
      title: 'Compte vérifié le {{date}}',
      message: 'Changer le nom ou la structure que nous avons contrôlés met fin à la vérification.',
    },
    refused: {
      title: 'Demande refusée le {{date}}',
      message: 'Vous pouvez envoyer une nouvelle demande.',
    },
    revoked: {
      title: 'Vérification retirée le {{date}}',
      message: 'Vous pouvez envoyer une nouvelle demande.',
    },
    renamed: {
      title: 'Nom ou structure modifiés le {{date}}',
      message: 'Envoyez une nouvelle demande pour que nous puissions les vérifier.',
    },
  },
  email: {
    title: 'Confirmez d’abord votre e-mail',
    introduction: 'Nous enverrons un lien à cette adresse. Vos justificatifs viendront ensuite.',
    instructions: 'Ouvrez le lien envoyé à cette adresse. Regardez aussi dans les indésirables.',
    send: 'Envoyer le lien',
    resend: 'Renvoyer le lien',
    sent: 'Lien envoyé',
    check: 'J’ai confirmé',
    notConfirmed: 'Adresse pas encore confirmée. Ouvrez le lien, puis appuyez sur son bouton.',
  },
  fields: {
    licenceNumber: 'Numéro d’affiliation ou de licence',
    webPage: 'Page web officielle',
    confirmationMethod: 'Comment le confirmer ?',
  },
  form: {
    title: 'Vos justificatifs',
    club: {
      description:
        'Nous vérifions que vous représentez le club nommé sur votre page. C’est gratuit, et les joueurs ne voient pas votre envoi.',
      webPageHint: 'Le site du club, ou sa page sur celui de la fédération.',
    },
    person: {
      description:
        'Nous vérifions le nom et la structure de votre profil. C’est gratuit, et les joueurs ne voient pas votre envoi.',
      webPageHint: 'Une page de club, d’agence ou de fédération qui vous cite.',
    },
    confirmationMethodHint:
      'Par exemple, qui appeler ou à qui écrire via des coordonnées officielles.',
    submit: 'Envoyer la demande',
  },
  editRequest: 'Modifier la demande',
  rename: {
    verified: {
      title: 'Mettre fin à votre vérification ?',
      message:
        'Nous avons contrôlé le nom et la structure actuels. Avec ce changement, votre compte redevient « Non vérifié », limites comprises, jusqu’à l’approbation d’une nouvelle demande.',
    },
    pending: {
      title: 'Annuler votre demande de vérification ?',
      message:
        'Votre demande porte sur le nom et la structure actuels. Après ce changement, envoyez-en une nouvelle.',
    },
    confirm: 'Enregistrer quand même',
  },
  hints: {
    search: 'Seuls les clubs et recruteurs vérifiés voient les moins de 16 ans.',
    contacts: 'Les contacts de moins de 18 ans s’affichent après vérification.',
    applicants: 'Les candidats de moins de 16 ans s’affichent après vérification.',
  },
  clubNotice: 'Les moins de 16 ans ne peuvent pas postuler tant que votre club n’est pas vérifié.',
  childProfile: 'Avant 16 ans, seuls les clubs et recruteurs vérifiés peuvent vous trouver.',
  linkOnly:
    'Vous voyez ce profil grâce à son lien. Seuls les clubs et recruteurs vérifiés peuvent enregistrer ou contacter les moins de 16 ans.',
  refusals: {
    profile_incomplete: {
      message: 'Enregistrez votre profil avant d’entrer en contact.',
      action: 'Compléter mon profil',
    },
    guardian_consent_required: {
      message: 'Avant 16 ans, il faut l’accord d’un parent ou d’un tuteur pour entrer en contact.',
      action: 'Ajouter l’accord',
    },
    verification_required: {
      message: 'Seuls les clubs et recruteurs vérifiés peuvent contacter les moins de 18 ans.',
      action: 'Demander la vérification',
    },
    professional_not_verified: {
      message: 'Avant 18 ans, vous ne pouvez contacter que des clubs et recruteurs vérifiés.',
      action: 'Voir les comptes vérifiés',
    },
  },
  birthDate: {
    title: 'Vous avez bien {{age}} ans ?',
    message:
      'Vous avez saisi le {{date}}. Votre âge détermine qui peut vous voir et vous contacter : une fois enregistré, seule l’assistance peut indiquer une date antérieure.',
    confirm: 'Oui, enregistrer',
    cancel: 'Modifier la date',
    contactSupport: 'Contacter l’assistance',
  },
};
