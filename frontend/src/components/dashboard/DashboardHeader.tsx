import { MINUTE_MS, type Appointment, type Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentMinute, useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { ConnectionBadge } from '../connection/ConnectionBadge';
import { NotificationBell } from '../notifications/NotificationBell';
import { openAppointment } from '../schedule/open-appointment';
import { useAppointmentText } from '../schedule/use-appointment-text';
import { Avatar, Column, HeaderCard, Row, Text, Touchable } from '../ui';

interface NextAppointmentProps {
  appointment: Appointment;
  workers: readonly Worker[];
}

function NextAppointment({ appointment, workers }: NextAppointmentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDuration, formatTime } = useFormatter();
  const { getCustomerName, formatServicesWithWorker } = useAppointmentText(workers);
  const today = useToday();
  const duration = formatDuration((appointment.start - useCurrentMinute()) / MINUTE_MS);

  return (
    <Column gap="xs">
      <Text variant="label" color="textSecondary" role="heading">
        {t('dashboard.nextAppointment')}
      </Text>
      <Touchable onPress={() => openAppointment(appointment.id)} style={styles.appointment}>
        <Avatar name={getCustomerName(appointment)} />
        <Column isFlexible>
          <Text variant="strong" numberOfLines={1}>
            {getCustomerName(appointment)}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {formatServicesWithWorker(appointment)}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="strong" isTabular maxFontSizeMultiplier={1.4}>
            {formatTime(appointment.start)}
          </Text>
          <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {appointment.date === today ? t('dashboard.startsIn', { duration }) : formatDay(appointment.date, today)}
          </Text>
        </Column>
      </Touchable>
    </Column>
  );
}

export function DashboardHeader({ appointment, workers }: Partial<NextAppointmentProps>): ReactNode {
  const shop = useShop();
  const { formatDate } = useFormatter();
  const today = useToday();
  return (
    <HeaderCard style={styles.card}>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="header" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {shop.name}
          </Text>
          <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {formatDate(today, 'long')}
          </Text>
        </Column>
        <ConnectionBadge />
        <NotificationBell />
      </Row>
      {appointment && workers && <NextAppointment appointment={appointment} workers={workers} />}
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingBottom: 18 },
  appointment: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
