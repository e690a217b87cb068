import type { LegalDocument } from './legal-document';

export const CHILD_SAFETY_STANDARDS: LegalDocument = {
  en: {
    title: 'Child safety',
    summary:
      'Many players on Lucarne are under 18. Child sexual abuse and exploitation, grooming and trafficking are forbidden here in every form. If a child is in danger now, call the police.',
    sections: [
      {
        heading: 'How young players are protected',
        items: [
          'Nobody under 13 may have an account.',
          'Under 16, a profile stays hidden and cannot apply until a parent’s or guardian’s consent is recorded.',
          'Under 16, only verified clubs and scouts can find a profile, and a player can apply to verified clubs only.',
          'Under 18, only verified clubs and scouts can connect with a player. Agents never can.',
          'Nobody can message you unless you both agreed to connect. A club that you applied to can send you a note with its answer, and announcements.',
          'We warn you when a club, scout or agent asks for money, for secrecy or to talk elsewhere. The check is automatic and can miss things.',
          'Your birth date, email and exact position are never shown.',
        ],
      },
      {
        heading: 'Advice for players and parents',
        items: [
          'Never pay for a trial, a visa or a trip, and never hand over your passport.',
          '“Not verified” means that anyone could be behind the account. Before you travel, check the trial with the club through its official contacts or its federation.',
          'Go with an adult you trust. Never meet a recruiter alone.',
          'FIFA allows a player under 18 to move to a club abroad only in a few cases. Be wary of anyone who promises it.',
          'Stop answering anyone who asks for secrecy or private photos, and tell an adult.',
        ],
      },
      {
        heading: 'Report and block',
        paragraphs: [
          'In the app you can report a user, a video, an opportunity or a message: choose “Child safety” or “Asked me for money”. The person is not told who reported them. Blocking hides you from each other and ends all contact.',
        ],
      },
      {
        heading: 'What we do',
        paragraphs: [
          'We review reports, remove content that breaks these rules and suspend the accounts responsible. We report child sexual abuse material to the competent authorities and cooperate with their investigations.',
        ],
      },
    ],
    contact: 'Anyone can raise a concern with us, with or without an account.',
  },
  fr: {
    title: 'Protection des mineurs',
    summary:
      'Sur Lucarne, beaucoup de joueurs ont moins de 18 ans. Les abus et l’exploitation sexuels d’enfants, leur sollicitation et la traite sont interdits ici sous toutes leurs formes. Si un enfant est en danger immédiat, appelez la police.',
    sections: [
      {
        heading: 'Comment les jeunes joueurs sont protégés',
        items: [
          'Il est interdit d’avoir un compte avant 13 ans.',
          'Avant 16 ans, le profil reste masqué et ne permet pas de postuler tant que l’accord d’un parent ou d’un tuteur n’est pas enregistré.',
          'Avant 16 ans, seuls les clubs et les recruteurs vérifiés peuvent trouver un profil, et l’on ne postule qu’auprès des clubs vérifiés.',
          'Avant 18 ans, seuls les clubs et les recruteurs vérifiés peuvent entrer en contact avec un joueur. Jamais les agents.',
          'Personne ne peut vous écrire tant qu’une demande de contact n’a pas été acceptée. Un club auprès duquel vous avez postulé peut joindre un mot à sa réponse et vous envoyer des annonces.',
          'Nous vous avertissons quand un club, un recruteur ou un agent demande de l’argent, le secret ou à discuter ailleurs. Ce contrôle est automatique et ne repère pas tout.',
          'Votre date de naissance, votre adresse e-mail et votre position exacte ne sont jamais affichées.',
        ],
      },
      {
        heading: 'Conseils aux joueurs et aux parents',
        items: [
          'Ne payez jamais pour un essai, un visa ou un voyage, et ne confiez jamais votre passeport.',
          '« Non vérifié » signifie que n’importe qui peut se trouver derrière le compte. Avant de vous déplacer, confirmez l’essai auprès du club, par ses coordonnées officielles ou sa fédération.',
          'Venez avec un adulte de confiance. Ne rencontrez jamais un recruteur en tête-à-tête.',
          'La FIFA n’autorise le transfert international d’un joueur de moins de 18 ans que dans de rares cas. Méfiez-vous de quiconque vous le promet.',
          'Cessez de répondre à toute personne qui exige le secret ou demande des photos intimes, et parlez-en à un adulte.',
        ],
      },
      {
        heading: 'Signaler et bloquer',
        paragraphs: [
          'Dans l’application, vous pouvez signaler un utilisateur, une vidéo, une opportunité ou un message, notamment pour la sécurité d’un enfant ou une demande d’argent. La personne ne saura pas qui l’a signalée. Le blocage vous rend invisibles l’un pour l’autre et met fin à tout contact.',
        ],
      },
      {
        heading: 'Ce que nous faisons',
        paragraphs: [
          'Nous examinons les signalements, retirons les contenus contraires à ces règles et suspendons les comptes responsables. Nous signalons tout contenu pédocriminel aux autorités compétentes et coopérons à leurs enquêtes.',
        ],
      },
    ],
    contact: 'Toute personne peut nous alerter, avec ou sans compte.',
  },
};
