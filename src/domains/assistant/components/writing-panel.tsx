import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { Banner } from '@/components/states/banner';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { copyText } from '../../messaging/clipboard.service';
import { useWritingTask } from '../hooks/use-writing-task.hook';
import { WritingMenu } from './writing-menu';

interface WritingPanelProps {
  conversationId: string;
  draft: string;
  onInsert: (text: string) => void;
}

export function WritingPanel({ conversationId, draft, onInsert }: WritingPanelProps): ReactElement {
  const { t } = useTranslation();
  const { state, startTask, resetTask } = useWritingTask(conversationId);

  if (state.phase === 'idle') {
    return (
      <>
        {state.errorText !== undefined && (
          <Banner isRounded tone="danger" icon="alert-circle" message={state.errorText} />
        )}
        <WritingMenu draft={draft} onSelect={startTask} />
      </>
    );
  }

  if (state.phase === 'running') {
    return (
      <>
        <Card>
          <Skeleton>
            <Column gap="md">
              <SkeletonBlock width="95%" height={12} />
              <SkeletonBlock width="85%" height={12} />
              <SkeletonBlock width="55%" height={12} />
            </Column>
          </Skeleton>
        </Card>
        <Button variant="secondary" icon="stop" label={t('assistant.stop')} onPress={resetTask} />
      </>
    );
  }

  const { task, text } = state;
  return (
    <>
      <Card>
        <Column gap="sm">
          <AppText variant="caption" weight="semibold" color="violet">
            {t(`assistant.writing.results.${task.type}`)}
          </AppText>
          <AppText selectable>{text}</AppText>
        </Column>
      </Card>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('assistant.disclaimer')}
      </AppText>
      <Row>
        <Button isFlexible variant="secondary" label={t('common.discard')} onPress={resetTask} />
        {task.type === 'summarize' ? (
          <Button isFlexible label={t('messaging.menu.copy')} onPress={() => void copyText(text)} />
        ) : (
          <Button
            isFlexible
            label={t(draft === '' ? 'assistant.writing.insert' : 'assistant.writing.replace')}
            onPress={() => onInsert(text)}
          />
        )}
      </Row>
    </>
  );
}
