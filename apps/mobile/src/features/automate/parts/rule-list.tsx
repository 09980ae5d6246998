import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission, type QueryResult } from '../../../data/index.ts';
import {
  CacheNotice,
  ConnectionBanner,
  EmptyState,
  ListScreen,
  ListSegment,
  QueryFallback,
  spacing,
} from '../../../ui/index.ts';
import { TabActions } from './tab-actions.tsx';

interface RuleListProps<Rule> {
  /** Also the prefix of its translation keys. */
  section: 'scenarios' | 'automations';
  query: QueryResult<Rule[]>;
  emptyIcon: LucideIcon;
  renderRow(rule: Rule): ReactElement;
  onAdd(): void;
  /** Follows the list, for a user who may add rules. */
  templates?: ReactElement;
}

/** A section of the Automate tab that lists rules. */
export function RuleList<Rule extends { id: string }>(props: RuleListProps<Rule>) {
  const { section, query, emptyIcon, renderRow, onAdd, templates } = props;
  const { t } = useTranslation();
  const canEdit = usePermission('rules.edit');
  const rules = query.data ?? [];

  const emptyState = (
    <EmptyState
      icon={emptyIcon}
      title={t(`${section}.emptyTitle`)}
      message={t(canEdit ? `${section}.emptyMessage` : 'automate.ownerOnly')}
      action={canEdit ? { label: t(`${section}.addFirst`), onPress: onAdd } : undefined}
    />
  );

  return (
    <ListScreen
      headerActions={<TabActions addLabel={t(`${section}.add`)} onAdd={onAdd} />}
      header={
        <>
          <ConnectionBanner />
          <CacheNotice query={query} />
        </>
      }
      empty={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={canEdit && query.data ? templates : null}
      ListFooterComponentStyle={{ paddingTop: spacing.lg }}
      data={rules}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListSegment isFirst={index === 0} isLast={index === rules.length - 1}>
          {renderRow(item)}
        </ListSegment>
      )}
    />
  );
}
