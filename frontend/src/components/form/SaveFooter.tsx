import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, type ButtonProps } from '../ui';

type FooterAction = Partial<Pick<ButtonProps, 'label' | 'isLoading'>> & { onPress: () => void };

interface SaveFooterProps {
  save: FooterAction;
  /** Omit it for a document that is not stored yet. */
  remove?: FooterAction;
}

/** The pinned Save and Delete buttons of a form. */
export function SaveFooter({ save, remove }: SaveFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="stretch">
      {remove && (
        <Button
          {...remove}
          label={remove.label ?? t('common.actions.delete')}
          variant="danger"
          requiresConnection
          style={styles.button}
        />
      )}
      <Button {...save} label={save.label ?? t('common.actions.save')} requiresConnection style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
