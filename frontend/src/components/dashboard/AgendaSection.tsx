import type { Appointment, Worker } from '@chairday/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/use-clock';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { openAppointment } from '../schedule/open-appointment';
import { useAppointmentText } from '../schedule/use-appointment-text';
import { Avatar, Column, Icon, ListCard, ListRow, Row, Section, Text } from '../ui';

interface AgendaSectionProps {
  title: string;
  action?: ReactNode;
  appointments: readonly Appointment[];
  workers: readonly Worker[];
}

function StartTime({ appointment }: { appointment: Appointment }): ReactNode {
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();
  return (
    <Column style={styles.time}>
      <Text variant="strong" isTabular maxFontSizeMultiplier={1.4}>
        {formatTime(appointment.start)}
      </Text>
      {appointment.date !== today && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {formatDate(appointment.date, 'short')}
        </Text>
      )}
    </Column>
  );
}

/** A titled list of appointments. It draws nothing when the list is empty. */
export function AgendaSection({ title, action, appointments, workers }: AgendaSectionProps): ReactNode {
  const { formatMoney } = useFormatter();
  const { getCustomerName, getWorkerName, formatServices } = useAppointmentText(workers);
  if (appointments.length === 0) return null;

  return (
    <Section title={title} action={action}>
      <ListCard>
        {appointments.map((appointment) => (
          <ListRow
            key={appointment.id}
            title={getCustomerName(appointment)}
            subtitle={joinDetails(formatServices(appointment), getWorkerName(appointment))}
            maxLineCount={1}
            leading={
              <Row>
                <StartTime appointment={appointment} />
                <Avatar name={getCustomerName(appointment)} size={32} />
              </Row>
            }
            trailing={
              <Row gap="xs">
                {appointment.has_failed_message && <Icon name="warning" size={16} color="warning" />}
                <Text variant="strong" color="accentText" isTabular maxFontSizeMultiplier={1.4}>
                  {formatMoney(appointment.price_minor)}
                </Text>
              </Row>
            }
            onPress={() => openAppointment(appointment.id)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 44 } });
