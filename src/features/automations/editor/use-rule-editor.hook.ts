import { useState, useTransition } from 'react';
import { randomUUID } from 'expo-crypto';
import isDeepEqual from 'fast-deep-equal';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { AutomationRule, NewAutomation } from '@/infrastructure/api/generated';
import { findQueryController } from '@/infrastructure/cache/query-registry';
import { createDryRunQuery, removeAutomation, saveAutomation, setAutomationEnabled } from '../automations.service';
import { getEntryLabel } from '../texts/rule-texts';
import type { TextContext } from '../texts/text-context';
import { findDraftError } from './draft-validation';
import { convertToRule, createDraft, type RuleDraft } from './rule-draft';

interface RuleEditorState {
  draft: RuleDraft;
  updateDraft: (changes: Partial<RuleDraft>) => void;
  /** The automation that was last tested, for as long as the draft stays the same. */
  testedAutomation: NewAutomation | undefined;
  isSaving: boolean;
  testDraft: () => void;
  saveDraft: () => void;
  confirmDeletion: () => Promise<void>;
}

/** Without `savedId`, saving creates an automation. */
export function useRuleEditor(
  context: TextContext,
  initialRule: AutomationRule | undefined,
  savedId: string | undefined,
): RuleEditorState {
  const { t } = context;
  const navigation = useAppNavigation();
  const [id] = useState(() => savedId ?? randomUUID());
  // Until the first edit, the draft follows the stored rule, which may have come from the cache.
  const [editedDraft, setEditedDraft] = useState<RuleDraft>();
  const [testedAutomation, setTestedAutomation] = useState<NewAutomation>();
  const [isSaving, startSaving] = useTransition();
  const initialDraft = createDraft(initialRule);
  const draft = editedDraft ?? initialDraft;
  const { allowExit } = useDiscardGuard(!isDeepEqual(draft, initialDraft));

  function updateDraft(changes: Partial<RuleDraft>): void {
    setEditedDraft({ ...draft, ...changes });
    setTestedAutomation(undefined);
  }

  /** Returns undefined, and tells the user why, when the draft is incomplete. */
  function validateDraft(): NewAutomation | undefined {
    const message = findDraftError(context, draft);
    if (message) showToast({ message, isError: true });
    const rule = message ? undefined : convertToRule(draft);
    if (!rule) return undefined;
    const defaultName = initialRule?.name ?? getEntryLabel(context, 'triggers', rule.trigger.type);
    return { ...rule, id, name: rule.name.trim() || defaultName };
  }

  function testDraft(): void {
    const automation = validateDraft();
    if (!automation) return;
    if (testedAutomation) void findQueryController(createDryRunQuery(automation))?.refetch();
    setTestedAutomation(automation);
    navigation.navigate('AutomationDryRun', { automation });
  }

  function returnToList(): void {
    allowExit();
    navigation.popTo('Automations', { tab: 'rules' });
  }

  async function submitAutomation(automation: NewAutomation): Promise<void> {
    const { enabled } = await saveAutomation(automation, savedId === undefined);
    const action = {
      label: t('automations.menu.enable'),
      onPress: (): void => void setAutomationEnabled(id, true).catch(showErrorToast),
    };
    showToast(
      enabled ? { message: t('automations.editor.saved') } : { message: t('automations.editor.savedOff'), action },
    );
    returnToList();
  }

  function saveDraft(): void {
    const automation = validateDraft();
    if (automation) startSaving(() => submitAutomation(automation).catch(showErrorToast));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('automations.deletion.title', { name: initialDraft.name }),
      message: t('automations.deletion.message'),
      confirmLabel: t('automations.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeAutomation(id);
    showToast({ message: t('automations.deletion.done') });
    returnToList();
  }

  return { draft, updateDraft, testedAutomation, isSaving, testDraft, saveDraft, confirmDeletion };
}
