import type { share as english } from '../en/share';

export const share: typeof english = {
  title: 'Partager le profil',
  qrCode: 'QR code du lien du profil',
  description:
    'Un coach ou un recruteur scanne ce code pour voir votre profil et vos vidéos, sans l’application.',
  send: 'Envoyer le lien',
  message: '{{name}}\u00a0: profil football sur Lucarne',
  copy: 'Copier le lien',
  copied: 'Lien copié',
  notVisible: 'Pour l’instant, votre lien affiche «\u00a0Profil indisponible\u00a0».',
  replace: {
    action: 'Remplacer le lien',
    description: 'S’il est parvenu à quelqu’un qui ne devrait pas l’avoir.',
    title: 'Remplacer votre lien\u00a0?',
    message:
      'Les liens et QR codes déjà envoyés ne fonctionneront plus, y compris ceux de vos CV. Cette action est définitive.',
    confirm: 'Remplacer',
    done: 'Lien remplacé. Exportez de nouveau votre CV pour le mettre à jour.',
  },
};
