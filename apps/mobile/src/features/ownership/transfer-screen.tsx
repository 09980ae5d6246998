import { startTransfer } from '@home-energy/core/api/ownership';
import { listPeople, type Member } from '@home-energy/core/api/people';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type ScreenProps } from '../../app/navigation.ts';
import { useHomeMutation, useHomeQuery } from '../../data/index.ts';
import {
  Button,
  EmptyState,
  Field,
  Form,
  List,
  QueryView,
  RadioRow,
  Screen,
  SubmitButton,
  Text,
  useFormField,
} from '../../ui/index.ts';
import { PendingTransferGate } from './pending-transfer-gate.tsx';

function RecipientField({ candidates }: { candidates: Member[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { value, setValue } = useFormField<string | null>('userId');

  if (candidates.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title={t('ownership.transfer.noMember')}
        message={t('ownership.transfer.noMemberHint')}
        action={{ label: t('people.invite.member'), onPress: () => navigation.navigate('People') }}
      />
    );
  }
  return (
    <Field name="userId" label={t('ownership.transfer.recipient')}>
      <List>
        {candidates.map(({ userId, displayName, email }) => (
          <RadioRow
            key={userId}
            label={displayName}
            subtitle={email}
            selected={value === userId}
            onPress={() => setValue(userId)}
          />
        ))}
      </List>
    </Field>
  );
}

export function TransferScreen({ navigation }: ScreenProps<'Transfer'>) {
  const { t } = useTranslation();
  const peopleQuery = useHomeQuery(listPeople);
  const transferMutation = useHomeMutation(startTransfer);
  const candidates = peopleQuery.data?.members.filter(({ role }) => role === 'member') ?? [];

  return (
    <PendingTransferGate>
      <Form
        schema={startTransfer.body}
        initialValues={{ userId: null }}
        onSubmit={(body) => transferMutation.mutateAsync({ body })}
      >
        <Screen
          footer={candidates.length > 0 && <SubmitButton label={t('ownership.sendRequest')} />}
        >
          <Text color="secondary">{t('ownership.transfer.intro')}</Text>
          <QueryView query={peopleQuery}>
            {() => <RecipientField candidates={candidates} />}
          </QueryView>
          {/* A transfer would give a buyer the household's history, which moving out erases. */}
          <Button
            variant="plain"
            label={t('ownership.transfer.selling')}
            onPress={() => navigation.replace('MoveOut')}
          />
        </Screen>
      </Form>
    </PendingTransferGate>
  );
}
