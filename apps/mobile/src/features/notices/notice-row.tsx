import type { Notice, NoticeContent } from '@home-energy/core/api/notices';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import KeyRound from 'lucide-react-native/icons/key-round';
import PowerOff from 'lucide-react-native/icons/power-off';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createStyles,
  Icon,
  ListRow,
  radius,
  Text,
  useFormat,
  type ColorName,
} from '../../ui/index.ts';
import { joinPhrases } from '../devices/index.ts';
import { useOpenNotice } from './alerts-provider.tsx';
import { describeNotice } from './describe-notice.ts';

const RECOVERY_ICON = { icon: CircleCheck, color: 'success' } as const;

const NOTICE_ICONS: Record<NoticeContent['type'], { icon: LucideIcon; color: ColorName }> = {
  'hub-offline': { icon: Unplug, color: 'danger' },
  'hub-online': RECOVERY_ICON,
  'keep-on-off': { icon: PowerOff, color: 'danger' },
  'keep-on-restored': RECOVERY_ICON,
  'device-silent': { icon: TriangleAlert, color: 'warning' },
  'run-failed': { icon: TriangleAlert, color: 'warning' },
  'run-recovered': RECOVERY_ICON,
  'automation-loop': { icon: Repeat, color: 'warning' },
  'automation-paused': { icon: CirclePause, color: 'warning' },
  invitation: { icon: UserPlus, color: 'secondary' },
  'invitation-answered': { icon: UserPlus, color: 'secondary' },
  'transfer-request': { icon: KeyRound, color: 'secondary' },
  'transfer-answered': { icon: KeyRound, color: 'secondary' },
  'deadline-missed': { icon: TriangleAlert, color: 'warning' },
  'always-on-rise': { icon: TrendingUp, color: 'warning' },
  'over-budget': { icon: TrendingUp, color: 'warning' },
};

export function NoticeRow({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const openNotice = useOpenNotice();
  const { content, homeName, createdAt, isRead } = notice;
  const { title, body } = describeNotice(content, t, format);
  return (
    <ListRow
      leading={<Icon {...NOTICE_ICONS[content.type]} size={22} />}
      title={title}
      accessory={
        isRead ? undefined : (
          <View role="img" aria-label={t('notices.unread')} style={styles.unreadDot} />
        )
      }
      onPress={() => openNotice(notice)}
    >
      <Text variant="caption">{body}</Text>
      <Text variant="caption" color="secondary">
        {joinPhrases([homeName, format.formatDateTime(createdAt)])}
      </Text>
    </ListRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  unreadDot: {
    width: 10,
    height: 10,
    margin: 5,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
}));
