import { defineLocale } from '../../locales/define-locale.ts';

export const settings = defineLocale({
  en: {
    title: 'Settings',
    home: 'Home',
    account: 'Account',
    role: 'Your role',
    hub: 'Hub',
    hubConnected: 'Connected',
    hubOffline: 'Unreachable',
    unconfirmed: 'Not confirmed',
    credits: {
      title: 'Credits',
      carbon: 'Carbon intensity',
      carbonCredit:
        'Typical carbon intensity derived from: Electricity Maps (2025). 2024 Hourly Carbon Intensity Data (Version January 27, 2025). https://www.electricitymaps.com. Available under the Open Database License 1.0, https://opendatacommons.org/licenses/odbl/1-0/.',
      readLicence: 'Read the licence',
      saveTable: 'Save the table',
      icons: 'Icons',
      iconsCredit: 'Lucide, under the ISC licence.',
      places: 'Time zones and countries',
      placesCredit:
        'The IANA time zone database, in the public domain, and Unicode CLDR, under the Unicode licence.',
    },
  },
  fr: {
    title: 'Réglages',
    home: 'Logement',
    account: 'Compte',
    role: 'Votre rôle',
    hub: 'Box',
    hubConnected: 'Connectée',
    hubOffline: 'Injoignable',
    unconfirmed: 'Non confirmé',
    credits: {
      title: 'Crédits',
      carbon: 'Intensité carbone',
      carbonCredit:
        'Intensité carbone typique dérivée de : Electricity Maps (2025). 2024 Hourly Carbon Intensity Data (Version January 27, 2025). https://www.electricitymaps.com. Disponible sous licence Open Database License 1.0, https://opendatacommons.org/licenses/odbl/1-0/.',
      readLicence: 'Lire la licence',
      saveTable: 'Enregistrer le tableau',
      icons: 'Icônes',
      iconsCredit: 'Lucide, sous licence ISC.',
      places: 'Fuseaux horaires et pays',
      placesCredit:
        'La base des fuseaux horaires de l’IANA, dans le domaine public, et Unicode CLDR, sous licence Unicode.',
    },
  },
});
