import { createWhatsAppGreeting, getNextVisitDate, isActiveStatus, type Appointment } from '@chairday/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useCustomerQuery } from '../../api/customers';
import { useToday } from '../../hooks/use-clock';
import { useShop } from '../../hooks/use-shop';
import { openDialer, openWhatsApp } from '../../services/contact-links';
import { createThemedStyles, RADIUS, SHADOWS, SPACING } from '../../theme';
import { EditAppointmentSheet } from '../booking/EditAppointmentSheet';
import { NewAppointmentSheet } from '../booking/NewAppointmentSheet';
import { RescheduleSheet } from '../booking/RescheduleSheet';
import { Icon, openSheet, Row, Text, Touchable, useCloseSheet, type IconName, type TouchableProps } from '../ui';
import { AppointmentNoteSheet } from './AppointmentNoteSheet';

/** Below this width, divided by the text scale, the tiles take two lines. */
const ONE_LINE_WIDTH = 350;

function ActionTile({ icon, label, ...props }: TouchableProps & { icon: IconName; label: string }): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable {...props} style={[styles.tile, width / fontScale < ONE_LINE_WIDTH && styles.wideTile]}>
      <Icon name={icon} size={22} color="accent" />
      <Text variant="secondary" weight="medium" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function QuickActions({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const close = useCloseSheet();
  const { customer_id, customer_phone, worker_id, services, status } = appointment;
  const isActive = isActiveStatus(status);
  const today = useToday();
  const intervalDays = useCustomerQuery(customer_id).data?.summary.usual_interval_days ?? null;
  // A missed or cancelled visit is still owed, so its search starts today.
  const nextVisitDate = status === 'completed' ? getNextVisitDate(appointment.date, intervalDays, today) : today;

  function replaceSheet(sheet: ReactElement): void {
    close();
    openSheet(sheet);
  }

  function openEditor(): void {
    openSheet(
      isActive ? (
        <EditAppointmentSheet appointment={appointment} />
      ) : (
        <AppointmentNoteSheet appointment={appointment} />
      ),
    );
  }

  return (
    <Row wraps align="stretch">
      {customer_phone !== null && (
        <>
          <ActionTile icon="call-outline" label={t('common.actions.call')} onPress={() => openDialer(customer_phone)} />
          <ActionTile
            icon="logo-whatsapp"
            label={t('common.actions.whatsApp')}
            onPress={() => openWhatsApp(customer_phone, createWhatsAppGreeting(shop, appointment))}
          />
        </>
      )}
      {isActive && (
        <ActionTile
          icon="swap-horizontal"
          label={t('booking.detail.reschedule')}
          requiresConnection
          onPress={() => replaceSheet(<RescheduleSheet appointment={appointment} />)}
        />
      )}
      {!isActive && customer_id !== null && (
        <ActionTile
          icon="calendar-outline"
          label={t('booking.detail.bookAgain')}
          requiresConnection
          onPress={() =>
            replaceSheet(
              <NewAppointmentSheet
                date={nextVisitDate}
                customerId={customer_id}
                workerId={worker_id}
                serviceIds={services.map((service) => service.service_id)}
              />,
            )
          }
        />
      )}
      <ActionTile
        icon="create-outline"
        label={t(isActive ? 'common.actions.edit' : 'booking.note.title')}
        requiresConnection
        onPress={openEditor}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  wideTile: { flexBasis: '40%', minHeight: 44, flexDirection: 'row', gap: SPACING.sm },
}));
