import type { moments as english } from '../en/moments';

export const moments: typeof english = {
  choose: 'Choisir les actions',
  edit: 'Modifier les actions',
  instructions: {
    find: 'Repérez une de vos belles actions',
    keep: 'Gardez ces quelques secondes',
    mark: 'Désignez-vous sur l’image',
  },
  picture: 'Lire la vidéo ou la mettre en pause',
  filmstrip: 'Pellicule',
  overview: 'Position dans la vidéo',
  play: 'Lecture',
  pause: 'Pause',
  seconds: '{{value}}\u00a0s',
  stepBack: 'Reculer de {{duration}}',
  stepForward: 'Avancer de {{duration}}',
  keep: 'Garder l’action',
  next: 'Suivant',
  edges: { startMs: 'Début de l’action', endMs: 'Fin de l’action' },
  marker: {
    add: 'Vous désigner sur l’image',
    hint: 'Touchez l’image là où vous êtes',
    show: 'Aller au repère',
    remove: 'Retirer le repère',
  },
  tools: {
    startHere: 'Début ici',
    endHere: 'Fin ici',
    earlier: 'Plus tôt',
    later: 'Plus tard',
    remove: 'Retirer',
  },
  hints: {
    next: 'Cherchez l’action suivante, ou touchez-en une pour l’ajuster.',
    full: 'Vous avez {{maxCount}} actions, le maximum. Touchez-en une pour l’ajuster ou la retirer.',
  },
  removed: 'Action retirée',
  tile: 'Action {{number}}, {{duration}}',
  markedTile: 'Action {{number}}, {{duration}}, avec un repère',
  preview: 'Aperçu',
  stopPreview: 'Arrêter',
  count_one: '{{count}} action',
  count_other: '{{count}} actions',
  wholeVideo: 'Vidéo entière',
  tooLong: 'La limite est de 3\u00a0minutes, repères compris. Raccourcissez ou retirez une action.',
  tooLarge: 'La limite est de 300\u00a0Mo. Raccourcissez ou retirez une action.',
  sentWhole:
    'Votre téléphone ne peut pas couper ce fichier\u00a0: il est envoyé en entier ({{size}}). Seules vos actions sont publiées.',
  preparing: 'Préparation de votre vidéo',
  cutFailed:
    'Lucarne n’a pas pu couper cette vidéo. Vérifiez qu’elle est toujours sur votre téléphone et qu’il reste de l’espace.',
  unusable: {
    title: 'Impossible de choisir des actions',
    reasons: {
      container: 'Votre téléphone ne peut couper que les fichiers MP4 et MOV.',
      codec: 'Cette vidéo utilise un ancien encodage que votre téléphone ne peut pas couper.',
      edit_list:
        'Cette vidéo a été assemblée ou ralentie par une autre application. Exportez-en une nouvelle copie depuis celle-ci.',
      damaged: 'Ce fichier est incomplet ou n’est plus sur votre téléphone.',
      unplayable: 'Votre téléphone ne peut pas lire cette vidéo.',
    },
    video_too_long: 'La vidéo est trop longue pour être envoyée en entier.',
    video_too_large: 'Avec {{size}}, la vidéo dépasse les 300\u00a0Mo d’un envoi en entier.',
    sendWhole: 'Envoyer toute la vidéo ({{size}})',
    chooseAnother: 'Choisir une autre vidéo',
  },
};
