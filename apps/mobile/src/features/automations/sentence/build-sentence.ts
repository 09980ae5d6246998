import type { AutomationDraft } from '@home-energy/core/api/automations';
import { actionsSchema } from '@home-energy/core/model/action';
import { conditionSchema, triggerSchema } from '@home-energy/core/model/automation';
import type * as z from 'zod';
import { PLACEHOLDER, type PhraseContext } from '../../automate/parts/phrase-context.ts';
import { describeCondition } from '../condition-definitions.tsx';
import { describeTrigger } from '../triggers/trigger-definitions.ts';
import { describeActions } from './describe-actions.ts';

interface Clause {
  keyword: string;
  /** With its closing punctuation. */
  text: string;
}

/** "When …, if …, then …". `rule` may be a draft: an invalid part becomes a placeholder. */
export function buildSentence(rule: AutomationDraft, context: PhraseContext): Clause[] {
  const { t, format, getScenarioName } = context;

  function describeIfValid<Part>(
    schema: z.ZodType<Part>,
    part: Part,
    describePart: (part: Part, context: PhraseContext) => string,
  ): string {
    const { success, data } = schema.safeParse(part);
    return (success && describePart(data, context)) || PLACEHOLDER;
  }

  const trigger = describeIfValid(triggerSchema, rule.trigger, describeTrigger);
  const conditions = rule.conditions.map((condition) =>
    describeIfValid(conditionSchema, condition, describeCondition),
  );
  const effect = rule.scenarioId
    ? t('sentence.launch', { name: getScenarioName(rule.scenarioId) })
    : describeIfValid(actionsSchema, rule.actions, () => describeActions(rule, context));

  const whenClause = { keyword: t('sentence.when'), text: `${trigger},` };
  const ifClause = { keyword: t('sentence.if'), text: `${format.formatList(conditions)},` };
  const thenClause = {
    keyword: t('sentence.then'),
    text: effect === PLACEHOLDER ? effect : `${effect}.`,
  };
  return conditions.length > 0 ? [whenClause, ifClause, thenClause] : [whenClause, thenClause];
}
