import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Column, Row } from '@/components/layout/stack';
import { MessageText } from '@/domains/messaging/components/message-text';
import type { TextSection } from '@/infrastructure/api/generated';
import { useStyles } from './email-sections.styles';

function QuotedSection({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Column>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <Row gap="xs">
          <AppText variant="caption" weight="semibold" color="primary">
            {isExpanded ? t('email.hideQuote') : t('email.showQuote')}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={13} color="primary" />
        </Row>
      </Touchable>
      {isExpanded && (
        <Column style={styles.quote}>
          <AppText variant="bodySmall" color="textMuted" selectable>
            {text}
          </AppText>
        </Column>
      )}
    </Column>
  );
}

/** The text of an inbound email, with each quoted part collapsed where it stands. */
export function EmailSections({ sections }: { sections: TextSection[] }): ReactElement {
  return (
    <Column>
      {sections.map(({ text, isQuoted }, index) =>
        isQuoted ? <QuotedSection key={index} text={text} /> : <MessageText key={index} text={text} />,
      )}
    </Column>
  );
}
