import { updateHome } from '@home-energy/core/api/homes';
import { MINUTE_MS } from '@home-energy/core/durations';
import { useGoBack } from '../../app/navigation.ts';
import { useHome, useHomeMutation } from '../../data/index.ts';
import { Form, Screen, SubmitButton, UnsavedChangesGuard } from '../../ui/index.ts';
import { HomeFields } from './home-fields.tsx';

/** After a change of time zone, the server derives the whole energy history again. */
const SAVE_OPTIONS = { timeoutMs: 2 * MINUTE_MS };

export function HomeDetailsScreen() {
  const { name, timezone, gridZone } = useHome();
  const goBack = useGoBack();
  const updateMutation = useHomeMutation(updateHome);

  return (
    <Form
      schema={updateHome.body}
      initialValues={{ name, timezone, gridZone }}
      onSubmit={(body) => updateMutation.mutateAsync({ body }, SAVE_OPTIONS).then(goBack)}
    >
      <UnsavedChangesGuard />
      <Screen footer={<SubmitButton />}>
        <HomeFields />
      </Screen>
    </Form>
  );
}
