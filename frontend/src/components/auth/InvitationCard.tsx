import type { ReceivedInvitation } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnswerInvitationMutation } from '../../api/user-shops';
import { SPACING } from '../../theme';
import { askConfirmation, Button, Card, ListRow, Row } from '../ui';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactNode {
  const { t } = useTranslation();
  const answer = useAnswerInvitationMutation(invitation.shop_id);
  const pendingAnswer = answer.isPending ? answer.variables : null;
  const name = invitation.shop_name;

  function askToDecline(): void {
    askConfirmation({
      title: t('auth.picker.declineTitle', { name }),
      message: t('auth.picker.declineMessage'),
      confirmLabel: t('auth.picker.decline'),
      isDestructive: true,
      onConfirm: () => answer.mutate('decline'),
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow icon="mail-open-outline" title={name} subtitle={t('auth.picker.invitedAsManager')} />
      <Row>
        <Button
          isCompact
          variant="secondary"
          label={t('auth.picker.decline')}
          isLoading={pendingAnswer === 'decline'}
          isDisabled={pendingAnswer === 'accept'}
          onPress={askToDecline}
          style={styles.answer}
        />
        <Button
          isCompact
          label={t('auth.picker.accept')}
          isLoading={pendingAnswer === 'accept'}
          isDisabled={pendingAnswer === 'decline'}
          onPress={() => answer.mutate('accept')}
          style={styles.answer}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.xs, gap: SPACING.xs }, answer: { flex: 1 } });
