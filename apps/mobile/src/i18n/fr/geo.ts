import type { geo as english } from '../en/geo';

export const geo: typeof english = {
  country: 'Pays',
  countries: 'Pays',
  city: 'Ville',
  allCountries: 'Tous les pays',
  countryFirst: 'Choisissez d’abord un pays',
  searchCountry: 'Rechercher un pays',
  searchCity: 'Rechercher une ville',
  doneWithCount: 'Terminé ({{selectedCount}})',
  moreCities: 'Votre ville n’apparaît pas\u00a0? Saisissez son nom ou celui de la plus proche.',
  noCountry: {
    title: 'Aucun pays trouvé',
    message: 'Vérifiez l’orthographe ou saisissez seulement les premières lettres.',
  },
  noCity: {
    title: 'Aucune ville trouvée',
    message:
      'Vérifiez l’orthographe et le pays ({{country}}). Si votre localité n’est pas dans la liste, choisissez la ville la plus proche.',
  },
  loadError:
    'Impossible d’ouvrir la liste des villes. Vérifiez qu’il reste de l’espace sur votre téléphone.',
};
