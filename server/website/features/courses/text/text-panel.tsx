import '@mantine/tiptap/styles.layer.css';
import { Input } from '@mantine/core';
import { useForm } from '@mantine/form';
import { RichTextEditor } from '@mantine/tiptap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextBlock } from '../../../generated/index.ts';
import { zFormattedText } from '../../../generated/zod.gen.ts';
import { COURSE_LIMITS } from '../course-limits.ts';
import { LessonPanel, type LessonPanelProps } from '../lesson-panel.tsx';
import { createTitleValidator } from '../title-validator.ts';
import classes from './article.module.css';
import { convertDocumentToBlocks } from './editor-document.ts';
import { useTextEditor } from './use-text-editor.hook.ts';

const EDITOR_CLASS_NAMES = {
  toolbar: classes.surface,
  content: [classes.surface, classes.article].join(' '),
  // The stored format has no link target: the app always opens the browser.
  linkEditorExternalControl: classes.hidden,
};

function isValidText(blocks: TextBlock[]): boolean {
  const characterCount = blocks.flatMap(({ lines }) => lines.flat()).reduce((sum, { text }) => sum + text.length, 0);
  return characterCount <= COURSE_LIMITS.maxCharacterCount && zFormattedText.safeParse({ blocks }).success;
}

export function TextPanel(props: LessonPanelProps<'text'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { title: props.draft.title ?? '', blocks: props.draft.content?.blocks ?? [] },
    validate: {
      title: createTitleValidator(t),
      blocks: (blocks) => (isValidText(blocks) ? null : t('courses.text.error')),
    },
  });
  const editor = useTextEditor(form.values.blocks, {
    editorProps: { attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': t('courses.text.label') } },
    onUpdate: (update) => form.setFieldValue('blocks', convertDocumentToBlocks(update.editor.getJSON())),
  });

  return (
    <LessonPanel
      {...props}
      form={form}
      buildInput={({ title, blocks }) => ({ type: 'text', title, content: { blocks } })}
    >
      <Input.Wrapper
        label={t('courses.text.label')}
        error={form.errors.blocks}
        inputWrapperOrder={['label', 'error', 'input']}
      >
        <RichTextEditor
          editor={editor}
          classNames={EDITOR_CLASS_NAMES}
          labels={t('courses.text.controls', { returnObjects: true })}
        >
          <RichTextEditor.Toolbar sticky>
            <RichTextEditor.ControlsGroup>
              <RichTextEditor.Bold />
              <RichTextEditor.Italic />
            </RichTextEditor.ControlsGroup>
            <RichTextEditor.ControlsGroup>
              <RichTextEditor.H2 />
              <RichTextEditor.H3 />
              <RichTextEditor.BulletList />
              <RichTextEditor.OrderedList />
              <RichTextEditor.Blockquote />
            </RichTextEditor.ControlsGroup>
            <RichTextEditor.ControlsGroup>
              <RichTextEditor.Link />
              <RichTextEditor.Unlink />
            </RichTextEditor.ControlsGroup>
            <RichTextEditor.ControlsGroup>
              <RichTextEditor.Undo />
              <RichTextEditor.Redo />
            </RichTextEditor.ControlsGroup>
          </RichTextEditor.Toolbar>
          <RichTextEditor.Content />
        </RichTextEditor>
      </Input.Wrapper>
    </LessonPanel>
  );
}
