// Every key is `<department code, or country outside France>/<name>`.

interface Correction {
  name?: string;
  featureCode?: string;
  population?: number;
}

/** Replacements for wrong fields in GeoNames records. */
export const CORRECTIONS: Record<string, Correction> = {
  '56/Priziac ( Priziac )': { name: 'Priziac' },
  '58/Château-Chinon(Campagne)': { name: 'Château-Chinon (Campagne)' },
  '58/Château-Chinon(Ville)': { name: 'Château-Chinon' },
  '66/St. Jean-Pla-de-Corts': { name: 'Saint-Jean-Pla-de-Corts' },
  // A village recorded with the population of Saint-Leu in La Réunion; 0 means unknown.
  '71/Saint-Leu': { population: 0 },
  // A commune recorded as a district.
  '73/Mouxy': { featureCode: 'PPL' },
  'ES/Donostia / San Sebastián': { name: 'San Sebastián' },
  'ES/Gasteiz / Vitoria': { name: 'Vitoria-Gasteiz' },
  'IE/Gaillimh': { name: 'Galway' },
  'IT/Carpi Centro': { name: 'Carpi' },
  'NL/Almere Stad': { name: 'Almere' },
};

/** Districts that GeoNames records as towns. */
export const MISFILED_DISTRICTS = [
  'BE/Deurne',
  'DE/Neubrück',
  'ES/Campiña',
  'ES/Chamartín',
  'ES/Ciudad Lineal',
  'ES/Grao de Murviedro',
  'ES/Santutxu',
  'HR/Sesvete',
  'IT/Acilia-Castel Fusano-Ostia Antica',
  'IT/Fuorigrotta',
  'IT/Lido di Ostia',
  'IT/Pianura',
  'IT/Ponticelli',
];

/** Names that only the search uses: local spellings, new names of communes, and resorts. */
export const ALIASES: Record<string, string[]> = {
  'AT/Vienna': ['Wien'],
  'BE/Brussels': ['Brussel'],
  'BE/Ostend': ['Oostende'],
  'DE/Munich': ['München'],
  'ES/San Sebastián': ['Donostia'],
  'GR/Athens': ['Athína'],
  'IE/Galway': ['Gaillimh'],
  'IT/Florence': ['Firenze'],
  'IT/Genoa': ['Genova'],
  'IT/Milan': ['Milano'],
  'IT/Naples': ['Napoli'],
  'IT/Rome': ['Roma'],
  'IT/Turin': ['Torino'],
  'IT/Venice': ['Venezia'],
  "NL/'s-Hertogenbosch": ['Den Bosch'],
  'NL/The Hague': ['Den Haag'],
  'PT/Lisbon': ['Lisboa'],
  '38/Huez': ["L'Alpe d'Huez"],
  '50/Cherbourg-Octeville': ['Cherbourg-en-Cotentin'],
  '73/Bourg-Saint-Maurice': ['Les Arcs'],
  '73/Saint-Martin-de-Belleville': ['Les Menuires'],
  '74/Arâches-la-Frasse': ['Flaine'],
  '74/Morzine': ['Avoriaz'],
  '77/Chessy': ['Marne-la-Vallée'],
  '78/Le Chesnay': ['Le Chesnay-Rocquencourt'],
  '91/Évry': ['Évry-Courcouronnes'],
  '93/Saint-Ouen': ['Saint-Ouen-sur-Seine'],
  '95/Herblay': ['Herblay-sur-Seine'],
  '977/Gustavia': ['Saint-Barthélemy'],
};
