import { coordinatesSchema, updateHome, type Coordinates } from '@home-energy/core/api/homes';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome, useHomeMutation, useServices, useUser } from '../../data/index.ts';
import {
  Banner,
  Button,
  FieldPair,
  FormSheet,
  NumberField,
  SubmitButton,
  Text,
} from '../../ui/index.ts';
import { findCityCoordinates, getCityName } from './timezones.ts';

const NO_COORDINATES: Record<'latitude' | 'longitude', number | null> = {
  latitude: null,
  longitude: null,
};

function LocateButton({ onLocated }: { onLocated(coordinates: Coordinates): void }) {
  const { t } = useTranslation();
  const services = useServices();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function locatePhone() {
    setStatus('pending');
    try {
      // The schema rounds them, so the exact position never leaves the phone.
      onLocated(coordinatesSchema.parse(await services.getCoordinates()));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('homes.location.useCurrent')}
        loading={status === 'pending'}
        onPress={() => void locatePhone()}
      />
      {status === 'failed' && <Banner tone="warning" message={t('homes.location.unavailable')} />}
    </>
  );
}

/** Asks for the home's coordinates and saves them. Render it while it is open. */
export function LocationSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { coordinates, timezone } = useHome();
  const { language } = useUser();
  const updateMutation = useHomeMutation(updateHome);
  const cityCoordinates = findCityCoordinates(timezone);

  return (
    <FormSheet
      title={t('homes.location.title')}
      schema={coordinatesSchema}
      initialValues={coordinates ?? NO_COORDINATES}
      footer={<SubmitButton />}
      onSubmit={(values) => updateMutation.mutateAsync({ body: { coordinates: values } })}
      onClose={onClose}
    >
      {({ setValues }) => (
        <>
          <Text color="secondary">{t('homes.location.intro')}</Text>
          <LocateButton onLocated={(values) => void setValues(values)} />
          {cityCoordinates && (
            <Button
              variant="secondary"
              icon={MapPin}
              label={t('homes.location.useCity', { city: getCityName(timezone, language) })}
              onPress={() => void setValues(cityCoordinates)}
            />
          )}
          <FieldPair>
            <NumberField name="latitude" label={t('homes.location.latitude')} unit="°" signed />
            <NumberField name="longitude" label={t('homes.location.longitude')} unit="°" signed />
          </FieldPair>
          <Text variant="caption" color="secondary">
            {t('homes.location.hint')}
          </Text>
        </>
      )}
    </FormSheet>
  );
}
