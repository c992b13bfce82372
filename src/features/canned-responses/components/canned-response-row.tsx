import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { collapseWhitespace } from '@/components/display/collapse-whitespace';
import { IconTile } from '@/components/display/icon-tile';
import { Pill } from '@/components/display/pill';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { replaceVariables } from '@/domains/canned-responses/template-variables';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { CannedResponse } from '@/infrastructure/api/generated';
import { useStyles } from './canned-response-row.styles';

export function CannedResponseRow({ response }: { response: CannedResponse }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <Card
      onPress={() => navigation.navigate('CannedResponseForm', { cannedResponseId: response.id })}
      style={styles.card}
    >
      <Row gap="md" align="flex-start">
        <IconTile icon="flash" tone={response.isShared ? 'primary' : 'violet'} />
        <Column isFlexible>
          <Row>
            <AppText variant="heading" numberOfLines={1} isFlexible>{`/${response.shortcut}`}</AppText>
            {!response.isShared && <Pill icon="lock-closed" tone="violet" label={t('cannedResponses.personal')} />}
          </Row>
          <AppText variant="bodySmall" color="textMuted" numberOfLines={2}>
            {replaceVariables(
              collapseWhitespace(response.body),
              (name) => `[${t(`cannedResponses.variables.${name}`)}]`,
            )}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
