import type { Language } from '@home-energy/core/model/fields';

export const README_TEXTS: Record<Language, string> = {
  en: `Your data from Home Energy Control

account.txt           Your profile, sign-ins and notices

Each home has a folder, with what your role lets you see:

home.txt              Rooms, devices, people, scenarios, automations, calendar, tariffs, diagnoses
activity.csv          The commands of the last 90 days
energy.csv            What the home used and produced, hour by hour. The app can import it again.
energy-by-device.csv  What each device used, day by day

Open the .txt files in any text editor, and the .csv files in a spreadsheet.
Programs can read the .txt files as YAML. Times that end in Z are in UTC.
`,
  fr: `Vos données dans Home Energy Control

account.txt           Votre profil, vos connexions et vos alertes

Chaque logement a son dossier, avec ce que votre rôle vous permet de voir :

home.txt              Pièces, appareils, personnes, scénarios, automatismes, agenda, tarifs, diagnostics
activity.csv          Les commandes des 90 derniers jours
energy.csv            La consommation et la production, heure par heure. L’application peut le réimporter.
energy-by-device.csv  La consommation de chaque appareil, jour par jour

Ouvrez les fichiers .txt dans un éditeur de texte, et les fichiers .csv dans un tableur.
Leurs intitulés sont en anglais. Un programme peut lire les fichiers .txt comme du YAML.
Les heures suivies d’un Z sont en UTC.
`,
};
