import type { Language } from '../schemas/enums';

const en = {
  required: 'This field is required.',
  invalid: 'This value is not valid.',
  number: 'Enter a number in digits, with no unit or space.',
  wholeNumber: 'Enter a whole number.',
  range: 'Enter a value from {min} to {max}.',
  minimum: 'Enter {min} or more.',
  maximum: 'Enter {max} or less.',
  minLength: 'Use at least {min} characters.',
  maxLength: 'Use at most {max} characters.',
  minItems: 'Select at least {min}.',
  maxItems: 'No more than {max} are allowed.',
  duplicateItem: 'Select each option only once.',
  date: 'Enter a valid date (YYYY-MM-DD).',
  time: 'Enter a time such as 14:30.',
  email: 'Enter a valid email address.',
  commonPassword: 'This password is too common. Choose one that is harder to guess.',
  termsRequired: 'Tick this box to create your account.',
  country: 'Select a country from the list.',
  city: 'Select a city from the list.',
  image: 'This image is no longer available. Select it again.',
  heightUnit: 'Enter the height in centimetres, for example 182.',
  heightRange: 'Height must be between {min} and {max} cm.',
  weightRange: 'Weight must be between {min} and {max} kg.',
  minimumAge: 'You must be at least {min} years old to use Lucarne.',
  birthDateLocked:
    'Under 18, you can’t make your birth date earlier. Contact support to correct it.',
  maximumAge: 'This date gives an age over {max}. Check the year.',
  yearBeforeBirth: 'This year is before your birth.',
  latestYear: 'Enter {max} at the latest.',
  futureYear: 'The first year cannot be in the future.',
  yearOrder: 'The last year cannot be before the first year.',
  rangeOrder: 'The maximum cannot be below the minimum.',
  deadlineOrder: 'The deadline cannot be after the event date.',
  futureDate: 'This date cannot be in the future.',
  agesOrBirthYears: 'Give either ages or birth years, not both.',
  phoneNumber: 'Enter one phone number, for example +33 6 12 34 56 78.',
  pastDate: 'This date has already passed.',
  coordinatePair: 'Latitude and longitude go together.',
};

type ValidationMessageKey = keyof typeof en;

const fr: Record<ValidationMessageKey, string> = {
  required: 'Ce champ est obligatoire.',
  invalid: 'Cette valeur n’est pas valide.',
  number: 'Saisissez un nombre en chiffres, sans unité ni espace.',
  wholeNumber: 'Saisissez un nombre entier.',
  range: 'Saisissez une valeur de {min} à {max}.',
  minimum: 'Saisissez {min} ou plus.',
  maximum: 'Saisissez {max} ou moins.',
  minLength: 'Utilisez au moins {min} caractères.',
  maxLength: 'Utilisez au plus {max} caractères.',
  minItems: 'Sélectionnez-en au moins {min}.',
  maxItems: 'La limite est de {max}.',
  duplicateItem: 'Ne sélectionnez chaque option qu’une fois.',
  date: 'Saisissez une date valide (AAAA-MM-JJ).',
  time: 'Saisissez une heure, par exemple 14:30.',
  email: 'Saisissez une adresse e-mail valide.',
  commonPassword: 'Ce mot de passe est trop courant. Choisissez-en un plus difficile à deviner.',
  termsRequired: 'Cochez cette case pour créer votre compte.',
  country: 'Sélectionnez un pays dans la liste.',
  city: 'Sélectionnez une ville dans la liste.',
  image: 'Cette image n’est plus disponible. Sélectionnez-la de nouveau.',
  heightUnit: 'Saisissez la taille en centimètres, par exemple 182.',
  heightRange: 'La taille doit être comprise entre {min} et {max} cm.',
  weightRange: 'Le poids doit être compris entre {min} et {max} kg.',
  minimumAge: 'Vous devez avoir au moins {min} ans pour utiliser Lucarne.',
  birthDateLocked:
    'Avant 18 ans, vous ne pouvez pas choisir une date plus ancienne. Contactez l’assistance pour la corriger.',
  maximumAge: 'Cette date donne un âge de plus de {max} ans. Vérifiez l’année.',
  yearBeforeBirth: 'Cette année précède votre naissance.',
  latestYear: 'Saisissez {max} au plus tard.',
  futureYear: 'L’année d’arrivée ne peut pas être dans le futur.',
  yearOrder: 'L’année de départ ne peut pas précéder l’année d’arrivée.',
  rangeOrder: 'Le maximum ne peut pas être inférieur au minimum.',
  deadlineOrder: 'La date limite ne peut pas dépasser la date de l’événement.',
  futureDate: 'Cette date ne peut pas être dans le futur.',
  agesOrBirthYears: 'Indiquez des âges ou des années de naissance, pas les deux.',
  phoneNumber: 'Saisissez un seul numéro de téléphone, par exemple +33 6 12 34 56 78.',
  pastDate: 'Cette date est déjà passée.',
  coordinatePair: 'La latitude et la longitude vont ensemble.',
};

const MESSAGES = { en, fr };

/** Identifies a message independently of the language. Custom zod issues carry it as `params`. */
export interface ValidationMessage {
  key: ValidationMessageKey;
  min?: number;
  max?: number;
}

export function formatValidationMessage(message: ValidationMessage, language: Language): string {
  return MESSAGES[language][message.key]
    .replace('{min}', String(message.min))
    .replace('{max}', String(message.max));
}
