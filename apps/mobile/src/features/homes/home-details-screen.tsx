import { updateHome } from '@home-energy/core/api/homes';
import { useGoBack } from '../../app/navigation.ts';
import { useHome, useHomeMutation } from '../../data/index.ts';
import { Form, Screen, SubmitButton, UnsavedChangesGuard } from '../../ui/index.ts';
import { HomeFields } from './home-fields.tsx';

export function HomeDetailsScreen() {
  const { name, timezone, gridZone } = useHome();
  const goBack = useGoBack();
  const updateMutation = useHomeMutation(updateHome);

  return (
    <Form
      schema={updateHome.body}
      initialValues={{ name, timezone, gridZone }}
      onSubmit={(body) => updateMutation.mutateAsync({ body }).then(goBack)}
    >
      <UnsavedChangesGuard />
      <Screen footer={<SubmitButton />}>
        <HomeFields />
      </Screen>
    </Form>
  );
}
