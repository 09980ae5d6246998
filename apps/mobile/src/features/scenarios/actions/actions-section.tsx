import type { Action } from '@home-energy/core/model/action';
import { useTranslation } from 'react-i18next';
import { List, Section } from '../../../ui/index.ts';
import { ActionRow } from './action-row.tsx';

export function ActionsSection({ actions }: { actions: Action[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('scenarios.actions.title')}>
      <List>
        {actions.map((action, index) => (
          <ActionRow key={index} action={action} />
        ))}
      </List>
    </Section>
  );
}
