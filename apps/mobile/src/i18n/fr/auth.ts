import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  welcome: {
    tagline:
      'Montrez vos vidéos aux clubs et aux recruteurs. Ici, les essais sont toujours gratuits.',
    signUp: 'Créer un compte',
    signIn: 'Se connecter',
    sessionExpired: 'Votre session a pris fin. Reconnectez-vous pour continuer.',
    signInFailed: 'La connexion n’a pas abouti. Connectez-vous de nouveau.',
  },
  rolePicker: {
    title: 'Votre compte',
    roleLabel: 'Quel est votre rôle dans le football\u00a0?',
    roleRequired: 'Choisissez votre rôle.',
    permanentRole: 'Ce choix est définitif. Pour en changer, il faudra supprimer votre compte.',
    roleDescriptions: {
      player: 'Montrez votre profil et vos vidéos, puis postulez aux essais et détections.',
      scout: 'Cherchez des joueurs, regardez leurs vidéos et créez vos listes.',
      club: 'Présentez votre club, publiez vos essais et répondez aux candidats.',
      agent: 'Repérez les talents de demain et développez votre réseau.',
    },
    name: 'Prénom et nom',
    clubName: 'Nom du club ou du centre de formation',
  },
  signOut: 'Se déconnecter',
  unsentWork: {
    title: 'Perdre les envois en attente\u00a0?',
    message:
      'Des modifications du profil, des vidéos, des notes ou des messages n’ont pas encore été envoyés. La déconnexion les retire de Lucarne sur ce téléphone.',
    confirm: 'Se déconnecter quand même',
  },
};
