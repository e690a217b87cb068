/** Most frequent first. */
export const FIRST_NAMES = `
  Mohamed Lucas Mamadou Ibrahim David Moussa Hugo Daniel Youssef Abdoulaye Théo Samuel Emmanuel
  João Ousmane Luca Ahmed Noah Cheikh Mathis Kouassi Léo Omar Marco Amadou Enzo José Issa Karim
  Adama Thomas Kwame Yanis Bakary Jan Mehdi Álvaro Seydou Nathan Chinedu Rayan Łukasz Aliou Jack
  Ismaël Emre Koffi Tiago Idrissa Maël Sadio Jürgen Bilal Yao Andrei Souleymane Raphaël Tunde Awa
  Nikola Lamine Inès Søren Boubacar Chloé Hamza Fatoumata Ivan Sékou Léa Kofi Aïcha Diego Thabo
  Mariam Oliver Salif Sofía Achraf Aminata Mikkel Désiré Zoé Victor Khadija Stefan Junior Camille
`
  .trim()
  .split(/\s+/);

/** Most frequent first. */
export const COMMON_SURNAMES = `
  Diallo Traoré Martin Koné Silva Camara García Ndiaye Müller Coulibaly Smith Diop Touré Rossi
  Mensah Bernard Cissé Santos Ouédraogo Keïta Fernández Sow Okafor Dubois Bamba Nowak Benali Sylla
  Schmidt Kouamé López Fofana Jones Yılmaz Sarr Pereira Diarra Moreau N’Guessan Popescu Adeyemi
  Lefèvre Gueye Jansen Konaté Petrović Boateng Haddad Sissoko Mbarga Hansen Dembélé Ferrari Fall
  Mwangi Girard Doumbia O’Brien Ilunga Novák Bangoura Amrani Dlamini Costa Sangaré Eze Faye Roux
`
  .trim()
  .split(/\s+/);
