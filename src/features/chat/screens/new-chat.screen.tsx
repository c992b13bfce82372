import { type ReactElement, useState } from 'react';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { showErrorToast } from '@/components/overlays/toast.store';
import { getDirectThread } from '@/domains/chat/chat-targets';
import type { ScreenProps } from '@/domains/routes/route-params';
import { saveNewGroup } from '../chat-threads.service';
import { GroupNameField } from '../group/group-name-field';
import { MemberSelector } from '../group/member-selector';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation();
  const [groupId] = useState(randomUUID);
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: '' } });
  const [firstMemberId] = memberIds;
  const isGroup = memberIds.length > 1;
  const { allowExit } = useDiscardGuard(isGroup);

  const submitForm = handleSubmit(async ({ name }) => {
    if (firstMemberId === undefined) return;
    try {
      const thread = isGroup
        ? await saveNewGroup({ id: groupId, name: name.trim(), memberIds })
        : await getDirectThread(firstMemberId);
      allowExit();
      navigation.replace('ChatThread', { threadId: thread.id });
    } catch (error) {
      showErrorToast(error);
    }
  });

  return (
    <Screen
      background="surface"
      header={<DetailHeader title={t('chat.newChat.title')} />}
      footer={
        <>
          {isGroup && <GroupNameField control={control} onSubmitEditing={() => void submitForm()} />}
          <Button
            label={t(isGroup ? 'chat.newChat.createGroup' : 'chat.newChat.start')}
            isDisabled={firstMemberId === undefined}
            isLoading={formState.isSubmitting}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <MemberSelector selectedIds={memberIds} hint={t('chat.newChat.hint')} onChange={setMemberIds} />
    </Screen>
  );
}
