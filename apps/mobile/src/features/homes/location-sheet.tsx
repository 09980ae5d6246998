import { coordinatesSchema, updateHome } from '@home-energy/core/api/homes';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useHome, useHomeMutation, useUser } from '../../data/index.ts';
import { Button, Column, FormSheet, NumberField, Row, SubmitButton, Text } from '../../ui/index.ts';
import { findCityCoordinates, getCityName } from './timezones.ts';

const NO_COORDINATES: Record<'latitude' | 'longitude', number | null> = {
  latitude: null,
  longitude: null,
};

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
      onSubmit={(values) => updateMutation.mutateAsync({ body: { coordinates: values } })}
      onClose={onClose}
    >
      {({ setValues }) => (
        <>
          <Text color="secondary">{t('homes.location.intro')}</Text>
          {cityCoordinates && (
            <Button
              variant="secondary"
              icon={MapPin}
              label={t('homes.location.useCity', { city: getCityName(timezone, language) })}
              onPress={() => void setValues(cityCoordinates)}
            />
          )}
          <Row align="flex-start">
            <Column flex>
              <NumberField name="latitude" label={t('homes.location.latitude')} unit="°" signed />
            </Column>
            <Column flex>
              <NumberField name="longitude" label={t('homes.location.longitude')} unit="°" signed />
            </Column>
          </Row>
          <Text variant="caption" color="secondary">
            {t('homes.location.hint')}
          </Text>
          <SubmitButton />
        </>
      )}
    </FormSheet>
  );
}
