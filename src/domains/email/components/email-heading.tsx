import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Pill } from '@/components/display/pill';
import { Column, Row } from '@/components/layout/stack';
import type { EmailDetails } from '@/infrastructure/api/generated';
import { useStyles } from './email-heading.styles';

interface EmailHeadingProps {
  email: EmailDetails;
  isAutomatic?: boolean;
  /** The bubble has the primary fill. */
  isOnFill: boolean;
}

/** The subject and the people of an email, at the top of its bubble. */
export function EmailHeading({ email, isAutomatic, isOnFill }: EmailHeadingProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { subject, sender, viaAddress, cc, undeliveredCc = [] } = email;
  // Our own "Re:" only repeats the subject above it.
  const hasSubject = subject !== '' && (sender !== undefined || !subject.startsWith('Re: '));
  const addressLines = [
    sender && [sender.name, sender.address].filter(Boolean).join(' · '),
    viaAddress && t('email.viaLine', { address: viaAddress }),
    cc.length > 0 && t('email.ccLine', { addresses: cc.join(', ') }),
    undeliveredCc.length > 0 && t('email.undeliveredLine', { addresses: undeliveredCc.join(', ') }),
  ].filter(Boolean);
  if (!hasSubject && addressLines.length === 0) return null;

  return (
    <Column style={[styles.heading, isOnFill && styles.headingOnFill]}>
      {isAutomatic && sender && (
        <Row>
          <Pill icon="repeat" label={t('email.automatic')} />
        </Row>
      )}
      {hasSubject && (
        <AppText variant="bodySmall" weight="semibold" color={isOnFill ? 'onFill' : 'text'}>
          {subject}
        </AppText>
      )}
      {addressLines.length > 0 && (
        <AppText variant="caption" color={isOnFill ? 'onFillMuted' : 'textMuted'}>
          {addressLines.join('\n')}
        </AppText>
      )}
    </Column>
  );
}
