import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import { Pill } from '@/components/display/pill';
import { Card } from '@/components/layout/card';
import { Column, Row } from '@/components/layout/stack';
import { showErrorToast } from '@/components/overlays/toast.store';
import type { AssistantProposal } from '@/infrastructure/api/generated';
import { playSuccessHaptic } from '@/infrastructure/haptics';
import { decideProposal, type ProposalDecision } from '../history.service';
import { CardHeading } from './card-heading';
import { useStyles } from './proposal-card.styles';
import { useProposalView } from './use-proposal-view.hook';

export function ProposalCard({ proposal }: { proposal: AssistantProposal }): ReactElement {
  const { id, status, action } = proposal;
  const { t } = useTranslation();
  const styles = useStyles();
  const { body, openRecord, openEditor, ...heading } = useProposalView(proposal);
  const [pendingDecision, setPendingDecision] = useState<ProposalDecision | null>(null);

  async function submitDecision(decision: ProposalDecision): Promise<void> {
    setPendingDecision(decision);
    await decideProposal(id, decision).then(playSuccessHaptic, showErrorToast);
    setPendingDecision(null);
  }

  const dismissButton = (
    <View style={styles.dismissButton}>
      <IconButton
        variant="muted"
        icon="close"
        label={t('assistant.proposals.dismiss')}
        isDisabled={pendingDecision !== null}
        onPress={() => void submitDecision('dismissed')}
      />
    </View>
  );

  return (
    <Card>
      <Column gap="md">
        <CardHeading {...heading} trailing={status === 'pending' && dismissButton} />
        {Boolean(body) && <AppText>{body}</AppText>}
        {status === 'pending' && (
          <Row>
            {openEditor && <Button isFlexible variant="secondary" label={t('common.edit')} onPress={openEditor} />}
            <Button
              isFlexible
              label={t(`assistant.proposals.${action.type}.confirm`)}
              isLoading={pendingDecision === 'confirmed'}
              isDisabled={pendingDecision === 'dismissed'}
              onPress={() => void submitDecision('confirmed')}
            />
          </Row>
        )}
        {status === 'confirmed' && (
          <Row style={styles.outcome}>
            <Pill tone="success" icon="checkmark" label={t(`assistant.proposals.${action.type}.confirmed`)} />
            <View style={styles.openButton}>
              <Button variant="text" label={t('assistant.proposals.open')} onPress={openRecord} />
            </View>
          </Row>
        )}
        {status === 'dismissed' && (
          <Row>
            <Pill tone="neutral" label={t('assistant.proposals.dismissed')} />
          </Row>
        )}
      </Column>
    </Card>
  );
}
