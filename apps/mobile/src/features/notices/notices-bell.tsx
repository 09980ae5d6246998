import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../app/navigation.ts';
import { createStyles, Icon, radius, spacing, Text, Touchable } from '../../ui/index.ts';
import { useNotices } from './use-notices.ts';

const MAX_SHOWN_COUNT = 99;

export function NoticesBell() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const notices = useNotices().data ?? [];
  const count = notices.filter(({ isRead }) => !isRead).length;
  return (
    <Touchable
      aria-label={count > 0 ? t('notices.bell', { count }) : t('notices.title')}
      onPress={() => navigation.navigate('Notices')}
      style={styles.button}
    >
      <Icon icon={Bell} size={22} />
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="label" color="background" allowFontScaling={false} style={styles.count}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  count: { fontSize: 11 },
}));
