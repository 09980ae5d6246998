import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { ScreenProps } from '../../app/navigation.ts';
import { useServices } from '../../data/index.ts';
import type { NotificationPermission } from '../../platform/services.ts';
import { Banner, List, ListRow, Screen, SwitchRow, Text } from '../../ui/index.ts';
import { useNotificationPreference } from './use-system-notifications.ts';

function useNotificationPermission() {
  const { notifications } = useServices();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    const refreshPermission = () => void notifications.getPermission().then(setPermission);
    refreshPermission();
    // The user may come back from the system's settings with another answer.
    const subscription = AppState.addEventListener('change', refreshPermission);
    return () => subscription.remove();
  }, [notifications]);

  const requestPermission = () => void notifications.requestPermission().then(setPermission);
  return { permission, requestPermission };
}

export function NotificationSettingsScreen({ navigation }: ScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const { openSettings } = useServices().notifications;
  const { permission, requestPermission } = useNotificationPermission();
  const [isEnabled, setIsEnabled] = useNotificationPreference();

  function handleChange(value: boolean) {
    setIsEnabled(value);
    if (value && permission !== 'granted') requestPermission();
  }

  return (
    <Screen>
      <Text color="secondary">{t('notices.settings.topics')}</Text>
      <List>
        <SwitchRow
          icon={BellRing}
          label={t('notices.settings.enable')}
          subtitle={t('notices.settings.enableHint')}
          value={isEnabled && permission === 'granted'}
          onChange={handleChange}
        />
        <ListRow
          icon={Bell}
          title={t('notices.title')}
          subtitle={t('notices.settings.noticesHint')}
          onPress={() => navigation.navigate('Notices', undefined, { pop: true })}
        />
      </List>
      {permission === 'denied' && (
        <Banner
          icon={BellOff}
          title={t('notices.settings.deniedTitle')}
          message={t('notices.settings.deniedMessage')}
          action={
            openSettings && { label: t('notices.settings.openSystem'), onPress: openSettings }
          }
        />
      )}
      <Text variant="caption" color="secondary">
        {t('notices.settings.mail')}
      </Text>
    </Screen>
  );
}
