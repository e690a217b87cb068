export const geo = {
  country: 'Country',
  countries: 'Countries',
  city: 'City',
  allCountries: 'All countries',
  countryFirst: 'Select a country first',
  searchCountry: 'Search for a country',
  searchCity: 'Search for a city or town',
  doneWithCount: 'Done ({{selectedCount}})',
  moreCities: 'Not in this list? Type the name of your town, or of the nearest one.',
  noCountry: {
    title: 'No country found',
    message: 'Check the spelling, or type only the first letters.',
  },
  noCity: {
    title: 'No town found',
    message:
      'Check the spelling and the country ({{country}}). If your town is not listed, select the nearest one.',
  },
  loadError: 'The list of towns could not be opened. Check that your phone has free storage.',
};
