import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome } from '../../data/index.ts';
import { Banner } from '../../ui/index.ts';
import { LocationSheet } from '../homes/location-sheet.tsx';

/** Goes beside anything that uses the sun, and asks for the home's location until it has one. */
export function LocationPrompt({ autoOpen = false }: { autoOpen?: boolean }) {
  const { t } = useTranslation();
  const { coordinates } = useHome();
  const [isOpen, setIsOpen] = useState(autoOpen);
  if (coordinates) return null;

  return (
    <>
      <Banner
        tone="warning"
        icon={MapPin}
        message={t('errors.coordinates-required')}
        action={{ label: t('automations.setLocation'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && <LocationSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
