import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { HighlightedText } from '@/components/display/highlighted-text';
import { Pill } from '@/components/display/pill';
import { Column, Row } from '@/components/layout/stack';
import { getContactSubtitle } from '@/domains/contacts/contact-format';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useTags } from '@/domains/tags/use-tags.hook';
import type { Contact } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useStyles } from './contact-row.styles';

interface ContactRowProps {
  contact: Contact;
  /** Set on the first row of an alphabetical section. */
  sectionTitle?: string;
  searchTerm?: string;
  hasActivityTime: boolean;
}

function ContactPill({ contact }: { contact: Contact }): ReactElement | null {
  const { t } = useTranslation();
  const [tag] = useTags(contact.tagIds);
  if (contact.blockedAt !== null) return <Pill tone="danger" label={t('contacts.blocked')} />;
  if (tag) return <Pill tone={tag.tone} label={tag.name} />;
  return contact.stage === 'lead' ? <Pill tone="teal" label={t('contacts.stages.lead')} /> : null;
}

export const ContactRow = memo(function ContactRow({
  contact,
  sectionTitle,
  searchTerm,
  hasActivityTime,
}: ContactRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatTimeOrDay } = useFormatters();
  const subtitle = getContactSubtitle(contact);

  return (
    <>
      {sectionTitle !== undefined && (
        <AppText variant="caption" weight="semibold" color="textMuted" role="heading" style={styles.sectionTitle}>
          {sectionTitle}
        </AppText>
      )}
      <Touchable
        feedback="highlight"
        onPress={() => navigation.push('Contact', { contactId: contact.id })}
        style={styles.row}
      >
        <Avatar id={contact.id} name={contact.name} size={44} />
        <Row isFlexible style={styles.content}>
          <Column isFlexible>
            <HighlightedText variant="heading" numberOfLines={1} text={contact.name} searchTerm={searchTerm} />
            {subtitle !== undefined && (
              <HighlightedText
                variant="bodySmall"
                color="textMuted"
                numberOfLines={1}
                text={subtitle}
                searchTerm={searchTerm}
              />
            )}
          </Column>
          <Row style={styles.trailing}>
            {hasActivityTime ? (
              <AppText variant="caption" color="textMuted">
                {formatTimeOrDay(contact.lastActivityAt)}
              </AppText>
            ) : (
              <ContactPill contact={contact} />
            )}
          </Row>
        </Row>
      </Touchable>
    </>
  );
});
