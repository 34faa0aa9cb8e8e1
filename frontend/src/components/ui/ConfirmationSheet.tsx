import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { i18next } from '../../i18n';
import { SPACING } from '../../theme';
import { Button } from './Button';
import { openSheet, useCloseSheet } from './sheet-store';
import { SheetSurface } from './SheetSurface';
import { SheetTitle } from './SheetTitle';
import { Column } from './Stack';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: Confirmation): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  return (
    <SheetSurface canSwipeToClose onCloseRequest={close}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
        <SheetTitle>{title}</SheetTitle>
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
      </ScrollView>
      <Column gap="sm" style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => {
            close();
            onConfirm();
          }}
        />
        <Button label={cancelLabel ?? t('common.actions.cancel')} variant="secondary" onPress={close} />
      </Column>
    </SheetSurface>
  );
}

export function askConfirmation(confirmation: Confirmation): void {
  openSheet(<ConfirmationSheet {...confirmation} />);
}

export function askToDiscardChanges(onConfirm: () => void): void {
  askConfirmation({
    title: i18next.t('common.discard.title'),
    message: i18next.t('common.discard.message'),
    confirmLabel: i18next.t('common.discard.confirm'),
    cancelLabel: i18next.t('common.discard.cancel'),
    isDestructive: true,
    onConfirm,
  });
}

const styles = StyleSheet.create({
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
  actions: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.screen },
});
