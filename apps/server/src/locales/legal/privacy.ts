import type { LegalDocument } from './legal-document';

export const PRIVACY_POLICY: LegalDocument = {
  en: {
    title: 'Privacy policy',
    summary:
      'We use your data only to run Lucarne and keep it safe. We do not sell it, show advertising or use trackers.',
    sections: [
      {
        heading: 'What we keep',
        items: [
          'Your account: email, a one-way fingerprint of your password, role, name, city and language.',
          'Your profile. For a player: birth date, nationality, physical and football details, career, photo, videos and, under 16, the guardian’s name and the time of consent.',
          'Your activity: opportunities, applications, shortlists, contacts, messages, notifications, alerts, blocks and reports, and a club’s attendance list and ratings for a trial.',
          'For a club, scout or agent: the evidence sent for verification, and the profiles opened in the last 30 days. A player sees only how many opened theirs.',
          'A short-lived fingerprint of your IP address when you send a form, to limit abuse. Our forms use one cookie, for security only.',
        ],
      },
      {
        heading: 'Your location',
        paragraphs: [
          'We store your city, never your position. If you allow location, a rounded position is used for a nearby search and is not saved. We remove location and other hidden details from photos and videos.',
        ],
      },
      {
        heading: 'Who sees what',
        items: [
          'A public player profile is visible to scouts, clubs and agents (under 16, to verified clubs and scouts only), and to anyone who has its share link. You can replace that link.',
          'A hidden profile is visible only to clubs you have applied to, unless you withdraw. Your contacts, and anyone you send a request to, still see your name and country.',
          'Others see your birth year and your age, which changes on your birthday. Your birth date, email and guardian’s name are never shown.',
          'Club, scout and agent profiles are visible to signed-in users.',
          'A message is shown only to the two people in the conversation, and to us if one of them reports the other. Messages are not end-to-end encrypted.',
          'What a club, scout or agent writes to players is checked automatically for signs of a scam. A request for money or secrecy sent to a player under 18 is reported to us, with the conversation.',
          'We give data to the authorities when the law requires it.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'We keep your data until you delete it or your account. A deleted account disappears at once, and its records and files are erased within 30 days. We cannot recall a CV that someone has already downloaded.',
          'These remain after an account is deleted:',
        ],
        items: [
          'A report, for 12 months, with a copy of the reported text and the name, role and email of the account it is about. Our record of the action we took is kept as long.',
          'With a report that is waiting or that we upheld: a copy of the conversation between the two people, and of the reported video or photo. We delete these copies when we dismiss the report.',
          'For a suspended account, a one-way fingerprint of its email, which prevents a new sign-up for 12 months. The warning sent to the contacts of a suspended club, scout or agent keeps its name.',
          'For the applicants to a deleted club, the title and date of the opportunity.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'We process your data to provide the service you asked for, in our legitimate interest in keeping it safe, and, under 16, with a guardian’s consent, which can be withdrawn at any time.',
          'In the app you can correct your details, export your data (the file is available to you alone for 7 days) and delete your account. You can also ask us to restrict or stop using your data, and complain to your country’s data protection authority.',
        ],
      },
    ],
    contact: 'To use these rights, for yourself or your child, write to us.',
  },
  fr: {
    title: 'Politique de confidentialité',
    summary:
      'Nous utilisons vos données uniquement pour faire fonctionner Lucarne et en assurer la sécurité. Nous ne les vendons pas, et n’utilisons ni publicité ni traceurs.',
    sections: [
      {
        heading: 'Ce que nous conservons',
        items: [
          'Votre compte : adresse e-mail, empreinte irréversible du mot de passe, rôle, nom, ville et langue.',
          'Votre profil. Pour un joueur : date de naissance, nationalité, caractéristiques physiques et sportives, parcours, photo, vidéos et, avant 16 ans, le nom du parent ou tuteur et la date de son accord.',
          'Votre activité : opportunités, candidatures, listes, contacts, messages, notifications, alertes, blocages et signalements, ainsi que la feuille de présence et les évaluations d’un club pour un essai.',
          'Pour un club, un recruteur ou un agent : les justificatifs envoyés pour la vérification, et les profils ouverts ces 30 derniers jours. Un joueur ne voit que le nombre de visites du sien.',
          'Une empreinte temporaire de votre adresse IP à l’envoi d’un formulaire, pour limiter les abus. Nos formulaires utilisent un seul cookie, à des fins de sécurité.',
        ],
      },
      {
        heading: 'Votre position',
        paragraphs: [
          'Nous enregistrons votre ville, jamais votre position. Si vous autorisez la localisation, une position arrondie sert à la recherche à proximité, sans être conservée. Nous retirons des photos et des vidéos le lieu de prise de vue et les autres informations cachées.',
        ],
      },
      {
        heading: 'Qui voit quoi',
        items: [
          'Un profil de joueur public est visible des recruteurs, des clubs et des agents (avant 16 ans, des seuls clubs et recruteurs vérifiés), et de toute personne qui a son lien de partage. Vous pouvez remplacer ce lien.',
          'Un profil masqué n’est visible que des clubs auprès desquels vous avez postulé, sauf si vous retirez votre candidature. Vos contacts, et les personnes à qui vous envoyez une demande, voient toujours votre nom et votre pays.',
          'Les autres voient votre année de naissance et votre âge, qui change le jour de votre anniversaire. Votre date de naissance, votre adresse e-mail et le nom de votre parent ou tuteur ne sont jamais affichés.',
          'Les profils des clubs, des recruteurs et des agents sont visibles des utilisateurs connectés.',
          'Un message n’est montré qu’aux deux personnes de la conversation, et à nous si l’une signale l’autre. Les messages ne sont pas chiffrés de bout en bout.',
          'Ce qu’un club, un recruteur ou un agent écrit aux joueurs est analysé automatiquement pour repérer les arnaques. Une demande d’argent ou de secret adressée à un joueur de moins de 18 ans nous est signalée, avec la conversation.',
          'Nous transmettons des données aux autorités lorsque la loi l’exige.',
        ],
      },
      {
        heading: 'Durée de conservation',
        paragraphs: [
          'Nous conservons vos données jusqu’à leur suppression ou celle de votre compte. Un compte supprimé disparaît aussitôt, et ses données et fichiers sont effacés sous 30 jours. Nous ne pouvons pas reprendre un CV déjà téléchargé.',
          'Ces éléments subsistent après la suppression d’un compte :',
        ],
        items: [
          'Un signalement, pendant 12 mois, avec une copie du texte signalé ainsi que le nom, le rôle et l’adresse e-mail du compte visé. La trace des mesures prises est conservée aussi longtemps.',
          'Avec un signalement en attente ou reconnu fondé : une copie de la conversation entre les deux personnes, et de la vidéo ou de la photo signalée. Nous effaçons ces copies si nous le classons sans suite.',
          'Pour un compte suspendu, une empreinte irréversible de son adresse e-mail, qui empêche toute réinscription pendant 12 mois. L’avertissement envoyé aux contacts d’un club, d’un recruteur ou d’un agent suspendu garde son nom.',
          'Pour les candidats d’un club supprimé, le titre et la date de l’opportunité.',
        ],
      },
      {
        heading: 'Vos droits',
        paragraphs: [
          'Nous traitons vos données pour fournir le service demandé, dans notre intérêt légitime à en assurer la sécurité et, avant 16 ans, avec l’accord d’un parent ou d’un tuteur, qui peut être retiré à tout moment.',
          'Dans l’application, vous pouvez corriger vos informations, exporter vos données (le fichier n’est accessible qu’à vous, pendant 7 jours) et supprimer votre compte. Vous pouvez aussi demander la limitation du traitement, vous y opposer, et saisir l’autorité de protection des données de votre pays.',
        ],
      },
    ],
    contact: 'Pour exercer ces droits, pour vous ou votre enfant, écrivez-nous.',
  },
};
