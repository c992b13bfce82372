import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ListRow } from '@/components/lists/list-row';
import { showToast } from '@/components/overlays/toast.store';
import { NameField } from '@/domains/account/components/name-field';
import { createSubmitHandler } from '@/domains/account/submit-handler';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useProfile } from '@/domains/session/session.store';
import { ProfilePhoto } from '../components/profile-photo';
import { saveProfileChanges } from '../profile.service';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { member, company } = useProfile();
  const form = useForm({
    defaultValues: { name: member.name },
    resolver: zodResolver(z.object({ name: z.string().trim().min(1, t('settings.profile.missingName')) })),
  });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  async function saveName(values: { name: string }): Promise<void> {
    await saveProfileChanges(values);
    showToast({ message: t('settings.profile.saved') });
    allowExit();
    navigation.goBack();
  }

  const submitForm = createSubmitHandler(form, saveName);

  return (
    <Screen
      background="surface"
      header={<DetailHeader title={t('settings.profile.title')} />}
      footer={<Button label={t('common.save')} isLoading={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <ScrollContent>
        <ProfilePhoto />
        <NameField
          control={form.control}
          name="name"
          hint={t('settings.profile.nameHint')}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <Card hasDividers>
          <ListRow icon="mail-outline" title={t('auth.email')} subtitle={member.email} />
          <ListRow icon="business-outline" title={company.name} subtitle={t(`members.roles.${member.role}`)} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
