import { listHomes, type Home } from '@home-energy/core/api/homes';
import { deleteAccount } from '@home-energy/core/api/lifecycle';
import { listPeople } from '@home-energy/core/api/people';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import {
  useApiMutation,
  useApiQuery,
  useOpenHome,
  useOptionalHome,
  useRuntime,
  useUser,
} from '../../data/index.ts';
import {
  Button,
  Form,
  List,
  ListRow,
  PasswordField,
  QueryView,
  Screen,
  showToast,
  spacing,
  SubmitButton,
  Text,
  useConfirm,
} from '../../ui/index.ts';
import { DownloadDataButton } from './download-data-button.tsx';
import { WHOLE_HISTORY_REQUEST } from './whole-history-request.ts';

/** Only the open home has a Transfer screen, so any other is opened first. */
function TransferButton({ homeId }: { homeId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openHome = useOpenHome();
  const isOpen = useOptionalHome()?.id === homeId;
  return (
    <Button
      variant="secondary"
      label={t(isOpen ? 'privacy.deleteAccount.transfer' : 'privacy.deleteAccount.openHome')}
      onPress={() => (isOpen ? navigation.navigate('Transfer') : openHome(homeId))}
      style={{ alignSelf: 'flex-start', marginTop: spacing.sm }}
    />
  );
}

/** What deleting the account means for one home. */
function HomeOutcomeRow({ home }: { home: Home }) {
  const { t } = useTranslation();
  const isOwner = home.role === 'owner';
  const people = useApiQuery(listPeople, { params: { homeId: home.id } }, { skip: !isOwner }).data;
  const isShared = people?.members.some(({ role }) => role === 'member') ?? false;
  const ownerOutcome = isShared ? 'shared' : 'deleted';
  return (
    <ListRow
      icon={House}
      title={home.name}
      subtitle={t(`privacy.deleteAccount.outcomes.${isOwner ? ownerOutcome : 'left'}`)}
    >
      {isShared && <TransferButton homeId={home.id} />}
    </ListRow>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { email, hasPassword } = useUser();
  const confirm = useConfirm();
  const homesQuery = useApiQuery(listHomes);
  const deleteMutation = useApiMutation(deleteAccount);

  async function confirmDeletion(body: { currentPassword: string }) {
    const isConfirmed = await confirm({
      title: t('privacy.deleteAccount.confirmTitle'),
      message: t('privacy.deleteAccount.confirmMessage', { email }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteMutation.mutateAsync({ body }, WHOLE_HISTORY_REQUEST);
    showToast(t('privacy.deleteAccount.done'));
    await session.end();
  }

  return (
    <Form
      schema={deleteAccount.body}
      initialValues={{ currentPassword: '' }}
      onSubmit={confirmDeletion}
    >
      <Screen footer={<SubmitButton variant="danger" label={t('privacy.deleteAccount.submit')} />}>
        <Text color="secondary">{t('privacy.deleteAccount.intro')}</Text>
        <QueryView query={homesQuery} compact>
          {(homes) =>
            homes.length > 0 && (
              <List>
                {homes.map((home) => (
                  <HomeOutcomeRow key={home.id} home={home} />
                ))}
              </List>
            )
          }
        </QueryView>
        <DownloadDataButton />
        {hasPassword && (
          <PasswordField
            name="currentPassword"
            label={t('accounts.password')}
            autoComplete="current-password"
          />
        )}
      </Screen>
    </Form>
  );
}
