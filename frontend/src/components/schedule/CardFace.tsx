import type { Appointment, AppointmentStatus } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { RADIUS, useColors, type ColorName } from '../../theme';
import { Icon, Row, Text, type IconName } from '../ui';
import { ROW_MINUTES } from './day-layout';
import { MAX_TEXT_SCALE } from './timeline-metrics';

interface StatusAppearance {
  fill: ColorName;
  edge: ColorName;
  text: ColorName;
  icon?: IconName;
  /** The second line names the status in place of the services. */
  showsStatus?: boolean;
}

const APPEARANCES: Record<AppointmentStatus, StatusAppearance> = {
  pending: { fill: 'warningMuted', edge: 'warning', text: 'warning', icon: 'time', showsStatus: true },
  confirmed: { fill: 'accentMuted', edge: 'accent', text: 'accentText' },
  completed: { fill: 'surfaceMuted', edge: 'success', text: 'textSecondary', icon: 'checkmark-circle' },
  no_show: { fill: 'dangerMuted', edge: 'danger', text: 'danger', icon: 'close-circle', showsStatus: true },
  cancelled: { fill: 'background', edge: 'inputBorder', text: 'textSecondary', showsStatus: true },
};

interface CardFaceProps {
  appointment: Appointment;
  durationMin: number;
  /** Shown at the end of the first line. */
  timeText?: string;
}

/** The drawing of an appointment, which fills its parent. */
export function CardFace({ appointment, durationMin, timeText }: CardFaceProps): ReactNode {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const colors = useColors();
  const { status } = appointment;
  const { fill, edge, text, icon, showsStatus } = APPEARANCES[status];
  const detailLineCount = Math.floor(durationMin / ROW_MINUTES) - 1;

  return (
    <View
      style={[
        styles.face,
        detailLineCount === 0 && styles.singleLine,
        { backgroundColor: colors[fill], borderStartColor: colors[edge] },
      ]}
    >
      {status === 'pending' && <View style={[styles.dashes, { borderColor: colors[edge] }]} />}
      <Row gap="xs">
        <Text
          variant="secondary"
          weight="semiBold"
          color={status === 'cancelled' ? text : 'textPrimary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.name, status === 'cancelled' && styles.struck]}
        >
          {appointment.customer_name ?? t('common.walkIn')}
        </Text>
        {icon && <Icon name={icon} size={12} color={text} />}
        {appointment.has_failed_message && <Icon name="warning" size={12} color="warning" />}
        {timeText !== undefined && (
          <Text variant="caption" color={text} isTabular maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.time}>
            {timeText}
          </Text>
        )}
      </Row>
      {detailLineCount > 0 && (
        <Text
          variant="caption"
          color={text}
          numberOfLines={detailLineCount}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.detail}
        >
          {showsStatus ? t(`common.status.${status}`) : formatList(appointment.services.map(({ name }) => name))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    paddingTop: 4,
    paddingStart: 6,
    paddingEnd: 4,
    borderStartWidth: 3,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  },
  singleLine: { paddingTop: 0, justifyContent: 'center' },
  dashes: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -RADIUS.small,
    end: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.small,
  },
  name: { flexShrink: 1, fontSize: 12.5 },
  struck: { textDecorationLine: 'line-through' },
  time: { marginStart: 'auto', paddingEnd: 4, fontSize: 12 },
  detail: { fontSize: 11.5 },
});
