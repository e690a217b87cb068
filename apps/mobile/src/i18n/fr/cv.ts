import type { cv as english } from '../en/cv';

export const cv: typeof english = {
  title: 'Aperçu du CV',
  documentTitle: 'CV football',
  language: 'Langue du CV',
  export: 'Exporter en PDF',
  videos: 'Vidéos',
  scanCode: 'Scannez pour voir le profil',
  years: 'Années',
  club: 'Club',
  total: 'Total',
  updatedOn: 'Mis à jour le {{date}}',
  notVisible:
    'Le QR code et les liens de ce CV ne s’ouvriront pas tant que votre profil ne sera pas visible.',
  linkUnconfirmed:
    'Votre lien de partage n’a pas pu être vérifié\u00a0: le QR code de ce CV ne s’ouvre que dans l’application Lucarne. Exportez-le de nouveau en ligne pour un code accessible à tous.',
  photoError: 'Impossible de charger la photo. Vérifiez votre connexion, puis réessayez.',
  exportError: 'Impossible de créer le PDF. Vérifiez l’espace libre du téléphone, puis réessayez.',
};
