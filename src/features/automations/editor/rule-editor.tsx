import { type ReactElement, useState } from 'react';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/forms/text-field';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { Row } from '@/components/layout/stack';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { Automation, AutomationRule } from '@/infrastructure/api/generated';
import { zAutomationRule } from '@/infrastructure/api/generated/zod.gen';
import type { CatalogueProps } from '../catalogue';
import { useTextContext } from '../texts/text-context';
import { DryRunCard } from './dry-run-card';
import { EditorMenu } from './editor-menu';
import { StepList } from './step-list';
import { useRuleEditor } from './use-rule-editor.hook';

const { name: nameSchema, matchMode: matchModeSchema } = zAutomationRule.shape;

interface RuleEditorProps extends CatalogueProps {
  initialRule: AutomationRule | undefined;
  /** Undefined until the rule has been saved. */
  automation?: Automation;
}

export function RuleEditor({ catalogue, initialRule, automation }: RuleEditorProps): ReactElement {
  const context = useTextContext(catalogue);
  const { t } = context;
  const editor = useRuleEditor(context, initialRule, automation?.id);
  const { draft, updateDraft, testedAutomation } = editor;
  const [isRenaming, setIsRenaming] = useState(false);
  const matchModeSheet = useSheet();
  const listProps = { catalogue, draft, automation, onChange: updateDraft };
  const matchModeAction = {
    label: t(`automations.matchModes.${draft.matchMode}.label`),
    onPress: matchModeSheet.openSheet,
  };

  return (
    <Screen
      header={
        <DetailHeader
          title={automation ? draft.name || automation.name : t('automations.create')}
          actions={
            automation && (
              <EditorMenu
                automation={automation}
                onRename={() => setIsRenaming(true)}
                onDelete={editor.confirmDeletion}
              />
            )
          }
        />
      }
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t(testedAutomation ? 'automations.editor.testAgain' : 'automations.editor.test')}
            isFlexible
            onPress={editor.testDraft}
          />
          <Button label={t('common.save')} isFlexible isLoading={editor.isSaving} onPress={editor.saveDraft} />
        </Row>
      }
    >
      <ScrollContent>
        {(!automation || isRenaming) && (
          <TextField
            label={t('automations.editor.name')}
            placeholder={t('automations.editor.namePlaceholder')}
            value={draft.name}
            maxLength={Number(nameSchema.maxLength)}
            autoFocus={isRenaming}
            returnKeyType="done"
            onChangeText={(name) => updateDraft({ name })}
          />
        )}
        <Section title={t('automations.sections.triggers.title')}>
          <StepList {...listProps} sectionName="triggers" />
        </Section>
        {draft.triggers.length > 0 && (
          <>
            <Section
              title={t('automations.sections.conditions.title')}
              action={draft.conditions.length > 0 ? matchModeAction : undefined}
            >
              <StepList {...listProps} sectionName="conditions" />
            </Section>
            <Section title={t('automations.sections.actions.title')}>
              <StepList {...listProps} sectionName="actions" />
            </Section>
          </>
        )}
        {testedAutomation && <DryRunCard catalogue={catalogue} automation={testedAutomation} />}
      </ScrollContent>
      <OptionSheet
        {...matchModeSheet.controlProps}
        title={t('automations.matchModes.title')}
        options={matchModeSchema.options.map((value) => ({
          value,
          label: t(`automations.matchModes.${value}.label`),
          description: t(`automations.matchModes.${value}.description`),
        }))}
        selectedValue={draft.matchMode}
        onSelect={(matchMode) => updateDraft({ matchMode })}
      />
    </Screen>
  );
}
