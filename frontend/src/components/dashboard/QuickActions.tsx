import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NewAppointmentSheet } from '../booking/NewAppointmentSheet';
import { WalkInSheet } from '../booking/WalkInSheet';
import { Button, openSheet, Row } from '../ui';

export function QuickActions(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="stretch">
      <Button
        label={t('common.walkIn')}
        icon="walk-outline"
        requiresConnection
        onPress={() => openSheet(<WalkInSheet />)}
        style={styles.button}
      />
      <Button
        label={t('dashboard.book')}
        icon="add"
        variant="secondary"
        requiresConnection
        onPress={() => openSheet(<NewAppointmentSheet />)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, minHeight: 48 } });
