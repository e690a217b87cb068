import type { Language } from '@lucarne/contracts';

const en = {
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least 10 characters. A few unrelated words work well.',
  signIn: {
    title: 'Sign in',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    signUpLink: 'Create an account',
    wrongCredentials: 'The email or the password is incorrect.',
  },
  signUp: {
    title: 'Create your account',
    submit: 'Create account',
    signInLink: 'I already have an account',
    consent: 'I am at least 13 years old, and I accept the',
    terms: 'terms of use',
    conjunction: 'and the',
    privacy: 'privacy policy',
    emailTaken: 'This email already has an account. Sign in, or reset your password.',
  },
  suspended: {
    title: 'This account is suspended',
    message: 'You cannot sign in for now. To learn why, or to appeal, write to us.',
  },
  invalidRequest: {
    title: 'This sign-in link is not valid',
    message: 'Close this page and start again from the Lucarne app.',
  },
  forgotPassword: {
    title: 'Reset your password',
    instructions:
      'Enter the email of your account. We will send you a link to choose a new password.',
    submit: 'Send the link',
    sentTitle: 'Check your email',
    sent: 'If this address has an account, a link is on its way. It works once, for one hour. Check your spam folder too.',
    contactSupport:
      'Write to us from the email address of your account. We will reply with a link to choose a new password.',
    back: 'Back to sign-in',
  },
  resetPassword: { title: 'Choose a new password', label: 'New password', submit: 'Save password' },
  invalidResetLink: {
    title: 'This link no longer works',
    message: 'It has expired or has already been used.',
    linkLabel: 'Get a new link',
  },
  passwordChanged: {
    title: 'Your password has been changed',
    message: 'You are now signed out on every phone. Sign in again with your new password.',
    linkLabel: 'Open Lucarne',
  },
  changePassword: {
    title: 'Change your password',
    instructions:
      'Enter your email and your current password first. Every phone will be signed out.',
    submit: 'Change password',
  },
  changeEmail: {
    title: 'Change your email',
    instructions: 'Enter your current email and your password first.',
    label: 'New email',
    submit: 'Change email',
    emailTaken: 'The new address cannot be used: it belongs to another account.',
    linkSent: {
      title: 'Check your new email',
      message:
        'Open the link that we sent there within 24 hours. Until then, your current address stays in use.',
    },
    changed: {
      title: 'Your email has been changed',
      message: 'Use the new address the next time you sign in.',
    },
  },
  resetEmail: {
    subject: 'Reset your Lucarne password',
    introduction: 'Open this link to choose a new password. It works once, for one hour.',
    conclusion: 'If you did not ask for it, ignore this email. Your password stays the same.',
  },
};

const fr: typeof en = {
  email: 'Adresse e-mail',
  password: 'Mot de passe',
  passwordHint: '10 caractères au moins. Quelques mots sans rapport font l’affaire.',
  signIn: {
    title: 'Connexion',
    submit: 'Se connecter',
    forgotPassword: 'Mot de passe oublié ?',
    signUpLink: 'Créer un compte',
    wrongCredentials: 'L’adresse e-mail ou le mot de passe est incorrect.',
  },
  signUp: {
    title: 'Créez votre compte',
    submit: 'Créer mon compte',
    signInLink: 'J’ai déjà un compte',
    consent: 'J’ai au moins 13 ans et j’accepte les',
    terms: 'conditions d’utilisation',
    conjunction: 'et la',
    privacy: 'politique de confidentialité',
    emailTaken:
      'Un compte existe déjà avec cette adresse. Connectez-vous ou réinitialisez votre mot de passe.',
  },
  suspended: {
    title: 'Ce compte est suspendu',
    message:
      'Vous ne pouvez pas vous connecter pour le moment. Pour en connaître le motif ou contester cette décision, écrivez-nous.',
  },
  invalidRequest: {
    title: 'Ce lien de connexion n’est pas valide',
    message: 'Fermez cette page et recommencez depuis l’application Lucarne.',
  },
  forgotPassword: {
    title: 'Mot de passe oublié',
    instructions:
      'Saisissez l’adresse e-mail de votre compte. Nous vous enverrons un lien pour choisir un nouveau mot de passe.',
    submit: 'Envoyer le lien',
    sentTitle: 'Consultez vos e-mails',
    sent: 'Si un compte existe à cette adresse, vous allez recevoir un lien à usage unique, valable une heure. Pensez à vérifier vos courriers indésirables.',
    contactSupport:
      'Écrivez-nous depuis l’adresse e-mail de votre compte. Nous vous répondrons avec un lien pour choisir un nouveau mot de passe.',
    back: 'Retour à la connexion',
  },
  resetPassword: {
    title: 'Choisissez un nouveau mot de passe',
    label: 'Nouveau mot de passe',
    submit: 'Enregistrer',
  },
  invalidResetLink: {
    title: 'Ce lien ne fonctionne plus',
    message: 'Il a expiré ou a déjà été utilisé.',
    linkLabel: 'Obtenir un nouveau lien',
  },
  passwordChanged: {
    title: 'Votre mot de passe a été modifié',
    message:
      'Votre session a été fermée sur tous les téléphones. Reconnectez-vous avec votre nouveau mot de passe.',
    linkLabel: 'Ouvrir Lucarne',
  },
  changePassword: {
    title: 'Changez de mot de passe',
    instructions:
      'Saisissez d’abord votre adresse e-mail et votre mot de passe actuel. Tous vos téléphones seront déconnectés.',
    submit: 'Changer de mot de passe',
  },
  changeEmail: {
    title: 'Changez d’adresse e-mail',
    instructions: 'Saisissez d’abord votre adresse actuelle et votre mot de passe.',
    label: 'Nouvelle adresse e-mail',
    submit: 'Changer d’adresse',
    emailTaken: 'La nouvelle adresse appartient déjà à un autre compte.',
    linkSent: {
      title: 'Consultez votre nouvelle adresse',
      message:
        'Ouvrez sous 24 heures le lien que nous y avons envoyé. D’ici là, votre adresse actuelle reste valable.',
    },
    changed: {
      title: 'Votre adresse a été modifiée',
      message: 'Utilisez la nouvelle adresse à votre prochaine connexion.',
    },
  },
  resetEmail: {
    subject: 'Réinitialisez votre mot de passe Lucarne',
    introduction:
      'Ouvrez ce lien pour choisir un nouveau mot de passe. Il est à usage unique et valable une heure.',
    conclusion:
      'Si vous n’avez rien demandé, ignorez cet e-mail : votre mot de passe reste inchangé.',
  },
};

export const AUTH_TEXT: Record<Language, typeof en> = { en, fr };
