import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyles, spacing } from './theme.ts';
import { Touchable } from './touchable.tsx';

type RowAccessibilityProps = Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-expanded'>;

export interface ListRowProps extends RowAccessibilityProps {
  title: string;
  subtitle?: string;
  /** Goes under the subtitle: a status, or further lines. */
  children?: ReactNode;
  /** Secondary text at the end of the title's line. */
  value?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, inside the pressable area. */
  leading?: ReactNode;
  /** Replaces the chevron, inside the pressable area: a badge or a check mark. */
  accessory?: ReactNode;
  /** Controls of their own, beside the pressable area: a switch or buttons. */
  trailing?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
  destructive?: boolean;
}

/** `isExpanded` is undefined for a row that navigates. */
function getChevron(isExpanded: boolean | undefined): LucideIcon {
  if (isExpanded === undefined) return ChevronRight;
  return isExpanded ? ChevronUp : ChevronDown;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, icon, leading, accessory, trailing, onPress, destructive } =
    props;
  const styles = useStyles();
  const hasChevron = onPress !== undefined && !trailing && !destructive;
  const contentStyle = [styles.content, Boolean(trailing) && styles.beforeTrailing];

  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} color={destructive ? 'danger' : 'secondary'} />)}
      <View style={styles.text}>
        {/* The value moves under the title when both do not fit on a line. */}
        <View style={styles.titleLine}>
          <Text variant="strong" color={destructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="secondary" tabular>
              {value}
            </Text>
          )}
        </View>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        )}
        {props.children}
      </View>
      {accessory ??
        (hasChevron && <Icon icon={getChevron(props['aria-expanded'])} color="outline" />)}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={props.role}
          aria-checked={props['aria-checked']}
          aria-expanded={props['aria-expanded']}
          disabled={props.disabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

/** The row that adds an item to its list. */
export function AddRow(props: Pick<ListRowProps, 'title' | 'icon' | 'onPress'>) {
  return <ListRow icon={Plus} accessory={false} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  beforeTrailing: { paddingRight: spacing.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
}));
