import type { videos as english } from '../en/videos';

export const videos: typeof english = {
  highlights: 'Vidéos',
  open: 'Regarder {{title}}',
  shirtNumber: 'Maillot n°\u00a0{{number}}',
  manager: {
    slotCount: 'Vidéos\u00a0: {{usedCount}} sur {{maxCount}}',
    add: 'Ajouter une vidéo',
    cut: 'Extraire des actions d’un match',
    cutHint: 'Toute durée. Seules vos actions sont envoyées.',
    pick: 'Choisir dans la galerie',
    pickHint: 'Une vidéo prête, de 3\u00a0minutes au plus',
    record: 'Filmer une vidéo',
    limits: 'Jusqu’à 3\u00a0minutes et 300\u00a0Mo par vidéo',
    full: 'Vous avez {{maxCount}} vidéos, le maximum. Supprimez-en une pour en ajouter une autre.',
    emptyTitle: 'Montrez votre jeu',
    emptyMessage:
      'Tirez vos meilleures actions d’un match, commencez par la plus forte et désignez-vous pour que les recruteurs sachent qui regarder.',
    uploads: 'Envois',
    published: 'Sur votre profil',
    wifiOnly: 'Envoyer en Wi-Fi uniquement',
    wifiOnlyHint: 'Économise vos données mobiles',
    actionsFor: 'Actions pour {{title}}',
    edit: 'Modifier les infos',
    feature: 'Mettre à la une',
    moveUp: 'Monter',
    moveDown: 'Descendre',
    deleteTitle: 'Supprimer cette vidéo\u00a0?',
    deleteMessage: '«\u00a0{{title}}\u00a0» sera définitivement retirée de Lucarne.',
  },
  details: {
    newTitle: 'Nouvelle vidéo',
    title: 'Titre',
    titlePlaceholder: 'Buts et passes décisives',
    shirtNumber: 'Votre numéro de maillot',
    shirtNumberHint: 'Indique aux recruteurs qui regarder.',
    description: 'Description',
    descriptionPlaceholder: 'Adversaire, couleur du maillot, votre poste',
    matchDate: 'Date du match',
    upload: 'Envoyer ({{size}})',
    uploadLater: 'Envoyer plus tard ({{size}})',
    network: {
      wifi: 'Vous pouvez utiliser Lucarne pendant l’envoi.',
      cellular: 'L’envoi utilisera vos données mobiles.',
      offline: 'L’envoi démarrera au retour de la connexion.',
      wifiRequired: 'L’envoi démarrera dès que vous serez en Wi-Fi.',
    },
    watch: 'Regarder avant l’envoi',
    unplayable:
      'Votre téléphone ne peut pas lire ce fichier. Vous pouvez l’envoyer, Lucarne le convertira.',
  },
  draft: {
    continue: 'Reprendre le brouillon',
    source: '{{duration}} de vidéo',
    leaveTitle: 'Quitter sans envoyer\u00a0?',
    keep: 'Garder en brouillon',
    keepHint: 'Terminez-le plus tard dans Vidéos.',
  },
  discard: {
    confirm: 'Supprimer',
    draft: {
      action: 'Supprimer le brouillon',
      question: 'Supprimer votre brouillon en cours\u00a0?',
      message: 'Vos choix et votre saisie seront perdus. La vidéo reste dans votre galerie.',
    },
    recording: {
      action: 'Supprimer l’enregistrement',
      question: 'Supprimer votre enregistrement non envoyé\u00a0?',
      message: 'C’est sa seule copie\u00a0: il n’est pas dans votre galerie.',
    },
  },
  status: {
    ready: 'Prête',
    featured: 'À la une',
    processing: 'En préparation',
    processingHint: 'Envoi terminé. Vous pouvez fermer l’application.',
    failed: 'Échec',
    uploading: 'Envoi en cours',
    retrying: 'Reconnexion',
    queued: 'En file d’attente',
    offline: 'En attente du réseau',
    wifiRequired: 'En attente du Wi-Fi',
    incomplete: 'Incomplète',
    incompleteHint:
      'Ouvrez Lucarne sur le téléphone qui a commencé cet envoi, ou supprimez la vidéo.',
  },
  failures: {
    duration_exceeded:
      'Cette vidéo dépasse 3\u00a0minutes. Ajoutez-la de nouveau et choisissez des actions.',
    format_unsupported:
      'Ce fichier n’est pas une vidéo lisible par Lucarne. Utilisez un fichier MP4 ou MOV.',
    file_corrupted: 'Ce fichier est abîmé ou incomplet. Ajoutez de nouveau la vidéo d’origine.',
    segments_invalid:
      'Une action choisie n’est pas dans cette vidéo. Supprimez-la et refaites votre sélection.',
    upload_expired:
      'L’envoi est resté à l’arrêt 7\u00a0jours. Supprimez cette vidéo et ajoutez-la de nouveau.',
    processing_failed:
      'Lucarne n’a pas pu préparer cette vidéo. Vous pouvez réessayer sans la renvoyer.',
    retries_exhausted:
      'L’envoi a été interrompu. Il reprendra là où il s’est arrêté dans quelques minutes, ou réessayez maintenant.',
    file_missing:
      'Le fichier n’est plus sur ce téléphone. Supprimez cette vidéo et ajoutez-la de nouveau.',
  },
  refusal: {
    title: 'Impossible d’ajouter cette vidéo',
    video_too_long:
      'Elle dure {{duration}} et la limite est de 3\u00a0minutes. Ne gardez que vos meilleures actions.',
    video_too_large:
      'Elle pèse {{size}} et la limite est de 300\u00a0Mo. Ne gardez que vos meilleures actions.',
    unreadable:
      'Votre téléphone n’a pas pu l’ouvrir. Vérifiez qu’elle se lit dans votre galerie, puis réessayez.',
    photo: 'C’est une photo, pas une vidéo.',
  },
  recorder: {
    start: 'Démarrer l’enregistrement',
    stop: 'Arrêter l’enregistrement',
    hint: 'Tenez le téléphone à l’horizontale pour filmer toute l’action.',
    permissionTitle: 'Autorisez la caméra',
    permissionMessage: 'Lucarne n’utilise la caméra et le micro que lorsque vous filmez.',
    blockedMessage:
      'La caméra est désactivée pour Lucarne. Activez-la dans les réglages du téléphone.',
    storageError:
      'Lucarne n’a pas pu conserver cette vidéo. Libérez de l’espace sur votre téléphone, puis réessayez.',
    errorTitle: 'La caméra s’est arrêtée',
    errorMessage:
      'Fermez les autres applications qui l’utilisent et vérifiez l’espace disponible, puis réessayez.',
  },
  gallery: {
    position: '{{position}} sur {{total}}',
    play: 'Lire ({{size}})',
    quality: 'Qualité de la vidéo',
    shirtNumber: 'Maillot numéro {{number}}',
    matchOf: 'Match du {{date}}',
    photoOf: 'Photo de {{name}}',
    previous: 'Précédent',
    next: 'Suivant',
    playbackError: 'Impossible de lire cette vidéo pour le moment.',
    offlineError: 'Il faut une connexion pour regarder cette vidéo.',
  },
};
