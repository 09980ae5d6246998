import type { ArchiveLocale } from './archive-locale.ts';

const README_TEXT = `Your data from Home Energy Control

account.txt           Your profile, sign-ins and notices

Each home has a folder, with what your role lets you see:

home.txt              Rooms, devices, people, scenarios, automations, calendar, tariffs, diagnoses
activity.csv          The commands of the last 90 days
energy.csv            What the home used and produced, hour by hour. The app can import it again.
energy-by-device.csv  What each device used, day by day

Open the .txt files in any text editor, and the .csv files in a spreadsheet.
Programs can read the .txt files as YAML. Times that end in Z are in UTC.
`;

const UNIT_SYMBOLS: Record<string, string> = {
  w: 'W',
  wh: 'Wh',
  kwh: 'kWh',
  c: '°C',
  m2: 'm²',
  pct: '%',
};

/** `doorContactId` becomes "Door contact", and `thermostatIds` "Thermostats". */
function toLabel(key: string): string {
  const words = key
    .replace(/Id(s?)$/, '$1')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/\w+/g, (word) => UNIT_SYMBOLS[word] ?? word);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export const ENGLISH: ArchiveLocale = {
  language: 'en',
  separator: ',',
  fileNames: {
    readme: 'README.txt',
    account: 'account.txt',
    home: 'home.txt',
    activity: 'activity.csv',
    energy: 'energy.csv',
    deviceEnergy: 'energy-by-device.csv',
  },
  defaultDirectoryName: 'Home',
  readmeText: README_TEXT,
  translateKey: toLabel,
  translateValue: (value) => value,
};
