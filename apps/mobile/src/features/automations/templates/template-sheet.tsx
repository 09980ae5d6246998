import {
  createAutomation,
  listAutomations,
  type AutomationDraft,
} from '@home-energy/core/api/automations';
import { createUniqueName, toNameKey } from '@home-energy/core/model/names';
import type { FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useHomeMutation, useHomeQuery } from '../../../data/index.ts';
import { FormSheet, SubmitButton } from '../../../ui/index.ts';
import { SentenceCard } from '../sentence/sentence-card.tsx';

interface TemplateSheetProps<Answers> {
  title: string;
  schema: z.ZodType<Answers>;
  initialValues: FormikValues;
  /** A rule that undoes another comes after it. */
  createDrafts(answers: Answers): AutomationDraft[];
  /** False while the home lacks something that `children` ask for. */
  canCreate?: boolean;
  onClose(): void;
  /** The template's fields. */
  children: ReactNode;
}

/** Asks a template's questions, previews the automations that result, and creates them. */
export function TemplateSheet<Answers>({
  createDrafts,
  canCreate = true,
  children,
  ...formProps
}: TemplateSheetProps<Answers>) {
  const { t } = useTranslation();
  const automations = useHomeQuery(listAutomations).data ?? [];
  const createMutation = useHomeMutation(createAutomation);

  async function createAutomations(answers: Answers) {
    const takenNameKeys = new Set(automations.map(({ name }) => toNameKey(name)));
    // In reverse, so that a failed request never leaves a heater that starts and does not stop.
    for (const draft of createDrafts(answers).reverse()) {
      await createMutation.mutateAsync({
        body: { ...draft, name: createUniqueName(draft.name, takenNameKeys) },
      });
    }
  }

  return (
    <FormSheet
      {...formProps}
      onSubmit={createAutomations}
      footer={canCreate && <SubmitButton label={t('templates.create')} />}
    >
      {({ values }) => {
        if (!canCreate) return children;
        const answers = formProps.schema.safeParse(values).data;
        const drafts = answers ? createDrafts(answers) : [];
        return (
          <>
            {children}
            {drafts.map((draft) => (
              <SentenceCard key={draft.name} rule={draft} />
            ))}
          </>
        );
      }}
    </FormSheet>
  );
}
