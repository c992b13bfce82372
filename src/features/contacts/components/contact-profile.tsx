import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { Pill } from '@/components/display/pill';
import { Column } from '@/components/layout/stack';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { Banner } from '@/components/states/banner';
import { TagPickerSheet } from '@/domains/tags/components/tag-picker-sheet';
import { TagPills } from '@/domains/tags/components/tag-pills';
import { useTags } from '@/domains/tags/use-tags.hook';
import type { ContactDetail } from '@/infrastructure/api/generated';
import { saveContactTags, unblockContact } from '../contact-actions.service';
import { useStyles } from './contact-profile.styles';

export function ContactProfile({ contact }: { contact: ContactDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tagSheet = useSheet();
  const tags = useTags(contact.tagIds);
  const stageLabel = t(`contacts.stages.${contact.stage}`);
  const [initialTagIds, setInitialTagIds] = useState(contact.tagIds);

  function openTagSheet(): void {
    setInitialTagIds(contact.tagIds);
    tagSheet.openSheet();
  }

  return (
    <>
      {contact.blockedAt !== null && (
        <Column style={styles.banner}>
          <Banner
            isRounded
            icon="ban"
            tone="danger"
            message={t('contactRecord.block.banner')}
            action={{ label: t('contactRecord.menu.unblock'), onPress: () => void unblockContact(contact.id) }}
          />
        </Column>
      )}
      <Column align="center" style={styles.profile}>
        <Avatar id={contact.id} name={contact.name} size={72} />
        <AppText variant="title" role="heading" isCentered selectable style={styles.name}>
          {contact.name}
        </AppText>
        {contact.org !== null && (
          <AppText variant="bodySmall" color="textMuted" isCentered>
            {contact.org}
          </AppText>
        )}
        <Touchable
          aria-label={[stageLabel, ...tags.map(({ name }) => name), t('contactRecord.editTags')].join(', ')}
          onPress={openTagSheet}
          style={styles.pills}
        >
          <Pill tone={contact.stage === 'customer' ? 'success' : 'teal'} label={stageLabel} />
          <TagPills tags={tags} />
          <Pill tone="primary" icon="add" label={t('contactRecord.tag')} />
        </Touchable>
      </Column>
      <TagPickerSheet
        {...tagSheet.controlProps}
        selectedTagIds={initialTagIds}
        onSave={(tagIds) => void saveContactTags(contact.id, initialTagIds, tagIds).catch(showErrorToast)}
      />
    </>
  );
}
