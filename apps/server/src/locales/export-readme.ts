import type { Language } from '@lucarne/contracts';

const en = `Your Lucarne data

This archive holds what Lucarne stores about you.

images/    Your photos or your logo
videos/    Your highlights
records/   Everything else, as JSON files that any text editor opens

In records/:

users, identities, sessions        Your account, your email and when you signed in
playerProfiles, careerEntries      Your player profile and career
proProfiles, clubs, verifications  Your professional profile and its verification
images, videos, videoRenditions    Details of your photos and highlights
opportunities, opportunityAlerts   The opportunities that you published, and your alert
applications, invitations          Applications and invitations, sent or received
applicationHistoryEntries          Each decision and note on those applications
announcements, announcementRecipients  What a club wrote to its accepted players
connections, connectionDeclines    Your contacts and requests
messages                           Your conversations, oldest message first
shortlists, shortlistItems         Your shortlists and notes
profileViews                       The profiles that you opened in the last 30 days
notifications, blocks, reports     Your notifications, and whom you blocked or reported
deletionRequests                   Your requests for this archive

A file that contains only [] has nothing about you. Times are in UTC. A name is null when you can no
longer see that account in the app.
`;

const fr = `Vos données Lucarne

Cette archive contient ce que Lucarne conserve à votre sujet.

images/    Vos photos ou votre logo
videos/    Vos vidéos
records/   Tout le reste, en fichiers JSON lisibles dans un éditeur de texte

Dans records/ :

users, identities, sessions        Votre compte, votre adresse e-mail et vos connexions
playerProfiles, careerEntries      Votre profil de joueur et votre parcours
proProfiles, clubs, verifications  Votre profil professionnel et sa vérification
images, videos, videoRenditions    Le détail de vos photos et de vos vidéos
opportunities, opportunityAlerts   Les opportunités que vous avez publiées, et votre alerte
applications, invitations          Les candidatures et invitations, envoyées ou reçues
applicationHistoryEntries          Chaque décision et chaque mot sur ces candidatures
announcements, announcementRecipients  Les messages d’un club à ses joueurs convoqués
connections, connectionDeclines    Vos contacts et vos demandes
messages                           Vos conversations, du plus ancien message au plus récent
shortlists, shortlistItems         Vos listes et vos notes
profileViews                       Les profils que vous avez ouverts depuis 30 jours
notifications, blocks, reports     Vos notifications, vos blocages et vos signalements
deletionRequests                   Vos demandes d’archive

Un fichier qui contient seulement [] n’a rien à votre sujet. Les heures sont en UTC. Un nom vaut null
quand vous ne pouvez plus voir ce compte dans l’application.
`;

export const EXPORT_README: Record<Language, { fileName: string; text: string }> = {
  en: { fileName: 'README.txt', text: en },
  fr: { fileName: 'LISEZMOI.txt', text: fr },
};
