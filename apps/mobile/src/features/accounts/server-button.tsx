import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useAppDispatch, useAppSelector, useRuntime } from '../../data/index.ts';
import { preferencesChanged } from '../../data/preferences-slice.ts';
import { Button, Form, Sheet, SubmitButton, Text, TextField, Touchable } from '../../ui/index.ts';
import { parseServerUrl } from './server-url.ts';

const serverFormSchema = z.object({ address: z.string() });

export function useServerUrl(): string {
  return useAppSelector(useRuntime().getServerUrl);
}

function ServerSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { apiClient, services } = useRuntime();
  const currentUrl = useServerUrl();

  function switchServer(serverUrl: string) {
    if (services.openServerPage) return services.openServerPage(serverUrl);
    dispatch(preferencesChanged({ serverUrl }));
    void apiClient.probeServer();
  }

  return (
    <Sheet title={t('accounts.server.title')} onClose={onClose}>
      <Form
        schema={serverFormSchema}
        initialValues={{ address: currentUrl }}
        onSubmit={({ address }, { setFieldError }) => {
          const result = parseServerUrl(address, services.allowsCleartext);
          if (!result.ok) return setFieldError('address', t(`accounts.server.${result.error}`));
          if (result.url !== currentUrl) switchServer(result.url);
          onClose();
        }}
      >
        <TextField
          name="address"
          label={t('accounts.server.address')}
          hint={t('accounts.server.hint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          submitsForm
        />
        <SubmitButton />
      </Form>
    </Sheet>
  );
}

/** Shows the server's address, and opens a sheet to change it. */
export function ServerButton() {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {serverUrl ? (
        <Touchable onPress={() => setIsEditing(true)}>
          <Text
            variant="caption"
            color="secondary"
            align="center"
            style={{ textDecorationLine: 'underline' }}
          >
            {t('accounts.server.current', { host: new URL(serverUrl).host })}
          </Text>
        </Touchable>
      ) : (
        <Button label={t('accounts.server.choose')} onPress={() => setIsEditing(true)} />
      )}
      {isEditing && <ServerSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
