import type { ArchiveLocale } from './archive-locale.ts';
import { FRENCH_KEYS } from './fr-keys.ts';
import { FRENCH_VALUES } from './fr-values.ts';

const README_TEXT = `Vos données dans Home Energy Control

compte.txt                Votre profil, vos connexions et vos alertes

Chaque logement a son dossier, avec ce que votre rôle vous permet de voir :

logement.txt              Pièces, appareils, personnes, scénarios, automatismes, agenda, tarifs, diagnostics
activite.csv              Les ordres des 90 derniers jours
energie.csv               La consommation et la production, heure par heure. L’application peut le réimporter.
energie-par-appareil.csv  La consommation de chaque appareil, jour par jour

Ouvrez les fichiers .txt dans un éditeur de texte, et les fichiers .csv dans un tableur.
Un programme peut lire les fichiers .txt comme du YAML. Les heures suivies d’un Z sont en UTC.
`;

export const FRENCH: ArchiveLocale = {
  language: 'fr',
  separator: ';',
  fileNames: {
    readme: 'LISEZMOI.txt',
    account: 'compte.txt',
    home: 'logement.txt',
    activity: 'activite.csv',
    energy: 'energie.csv',
    deviceEnergy: 'energie-par-appareil.csv',
  },
  defaultDirectoryName: 'Logement',
  readmeText: README_TEXT,
  translateKey: (key) => FRENCH_KEYS[key] ?? key,
  translateValue: (value) => FRENCH_VALUES[String(value)] ?? value,
};
