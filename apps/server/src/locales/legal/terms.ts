import type { LegalDocument } from './legal-document';

export const TERMS: LegalDocument = {
  en: {
    title: 'Terms of use',
    summary:
      'Lucarne connects football players with clubs, scouts and agents. By creating an account, you accept these terms.',
    sections: [
      {
        heading: 'Your account',
        items: [
          'You must be at least 13. Under 16, you need a parent’s or guardian’s consent before your profile can be seen or you can apply.',
          'Give true information about yourself, including your age. Open a club account only if you may act for that club.',
          'You choose one role: player, scout, club or agent. To change it, delete your account and sign up again.',
          'Keep your password to yourself, and sign out on a shared phone.',
        ],
      },
      {
        heading: 'Trials are free',
        paragraphs: [
          'Nobody may ask a player for money in return for a trial, an application, a visa or an introduction. If someone does, do not pay, and report them in the app.',
          'A club must publish only real opportunities, and is responsible for how they are run. “Verified” means that we checked who runs a club, scout or agent account, not what they offer. Lucarne does not verify players or statistics, is not an agent, and does not promise a trial or a contract.',
        ],
      },
      {
        heading: 'Your content',
        paragraphs: [
          'Your photos, videos and text remain yours. You allow us to store them, convert them and show them as your settings permit, until you delete them. Post only what you have the right to share.',
        ],
      },
      {
        heading: 'What is not allowed',
        items: [
          'Any content or contact that sexualises, exploits or endangers a child.',
          'Harassment, threats, hate, and sexual or violent content.',
          'Pretending to be another person or club, and any kind of fraud.',
          'Copying profiles in bulk, or using them for anything but football recruitment.',
          'Breaking the law, or the rules of FIFA and your federation on agents and the transfer of minors.',
        ],
      },
      {
        heading: 'Suspension and deletion',
        paragraphs: [
          'We may remove content or suspend an account that breaks these terms. You can appeal by writing to us. You can delete your account at any time in Settings.',
        ],
      },
      {
        heading: 'Our responsibility',
        paragraphs: [
          'Lucarne can be interrupted, so keep your own copy of your videos. As far as the law allows, we are not responsible for what users do or agree between themselves. Nothing here limits the rights that the law of your country gives you.',
        ],
      },
    ],
    contact: 'For any question about these terms, write to us.',
  },
  fr: {
    title: 'Conditions d’utilisation',
    summary:
      'Lucarne met en relation les footballeurs avec des clubs, des recruteurs et des agents. En créant un compte, vous acceptez ces conditions.',
    sections: [
      {
        heading: 'Votre compte',
        items: [
          'Vous devez avoir au moins 13 ans. Avant 16 ans, l’accord d’un parent ou d’un tuteur est nécessaire pour que votre profil soit visible et pour postuler.',
          'Donnez des informations exactes, y compris sur votre âge. N’ouvrez un compte de club que si vous pouvez agir en son nom.',
          'Vous choisissez un seul rôle : joueur, recruteur, club ou agent. Pour en changer, supprimez votre compte et réinscrivez-vous.',
          'Gardez votre mot de passe pour vous, et déconnectez-vous sur un téléphone partagé.',
        ],
      },
      {
        heading: 'Les essais sont gratuits',
        paragraphs: [
          'Personne n’a le droit de demander de l’argent à un joueur en échange d’un essai, d’une candidature, d’un visa ou d’une mise en relation. Si cela vous arrive, ne payez pas et signalez-le dans l’application.',
          'Un club ne doit publier que des opportunités réelles, et il est responsable de leur déroulement. « Vérifié » signifie que nous avons contrôlé qui gère un compte de club, de recruteur ou d’agent, et non ce qu’il propose. Lucarne ne vérifie ni les joueurs ni les statistiques, n’est pas un agent et ne promet ni essai ni contrat.',
        ],
      },
      {
        heading: 'Vos contenus',
        paragraphs: [
          'Vos photos, vidéos et textes restent à vous. Vous nous autorisez à les stocker, à les convertir et à les afficher selon vos réglages, jusqu’à ce que vous les supprimiez. Ne publiez que ce que vous avez le droit de partager.',
        ],
      },
      {
        heading: 'Ce qui est interdit',
        items: [
          'Tout contenu ou contact qui sexualise, exploite ou met en danger un enfant.',
          'Le harcèlement, les menaces, la haine et les contenus sexuels ou violents.',
          'Se faire passer pour une autre personne ou un autre club, et toute forme d’escroquerie.',
          'Copier des profils en masse, ou les utiliser à d’autres fins que le recrutement sportif.',
          'Enfreindre la loi, ou les règlements de la FIFA et de votre fédération sur les agents et le transfert des mineurs.',
        ],
      },
      {
        heading: 'Suspension et suppression',
        paragraphs: [
          'Nous pouvons retirer un contenu ou suspendre un compte qui enfreint ces conditions. Vous pouvez contester cette décision en nous écrivant. Vous pouvez supprimer votre compte à tout moment dans les Réglages.',
        ],
      },
      {
        heading: 'Notre responsabilité',
        paragraphs: [
          'Lucarne peut connaître des interruptions : gardez une copie de vos vidéos. Dans la mesure permise par la loi, nous ne sommes pas responsables des actes des utilisateurs ni des accords qu’ils concluent entre eux. Rien ici ne limite les droits que vous accorde la loi de votre pays.',
        ],
      },
    ],
    contact: 'Pour toute question sur ces conditions, écrivez-nous.',
  },
};
