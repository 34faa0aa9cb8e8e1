import type { Appointment, AppointmentStatus } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { RADIUS, useColors, type ColorName } from '../../theme';
import { Icon, Text, type IconName, type TextProps } from '../ui';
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

/** A narrower card gives its first line to the name alone, and a wider one has room for its times. */
const NARROW_WIDTH = 80;
const WIDE_WIDTH = 240;

interface CardFaceProps {
  appointment: Appointment;
  durationMin: number;
  width: number;
}

function CardText(props: TextProps): ReactNode {
  return <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE} {...props} />;
}

/** The drawing of an appointment, which fills its parent. */
export function CardFace({ appointment, durationMin, width }: CardFaceProps): ReactNode {
  const { t } = useTranslation();
  const { formatList, formatTimeRange } = useFormatter();
  const colors = useColors();
  const { status } = appointment;
  const { fill, edge, text, icon, showsStatus } = APPEARANCES[status];
  const detailLineCount = Math.max(Math.floor(durationMin / ROW_MINUTES) - 1, 0);
  const hasIconLine = width < NARROW_WIDTH && detailLineCount > 0;
  const icons = (
    <>
      {icon && <Icon name={icon} size={12} color={text} />}
      {appointment.has_failed_message && <Icon name="warning" size={12} color="warning" />}
    </>
  );

  return (
    <View
      style={[
        styles.face,
        detailLineCount === 0 && styles.singleLine,
        { backgroundColor: colors[fill], borderStartColor: colors[edge] },
      ]}
    >
      {status === 'pending' && <View style={[styles.dashes, { borderColor: colors[edge] }]} />}
      <View style={styles.line}>
        <CardText
          variant="secondary"
          weight="semiBold"
          color={status === 'cancelled' ? text : 'textPrimary'}
          style={[styles.name, status === 'cancelled' && styles.struck]}
        >
          {appointment.customer_name ?? t('common.walkIn')}
        </CardText>
        {!hasIconLine && icons}
        {width >= WIDE_WIDTH && (
          <CardText color={text} isTabular style={styles.time}>
            {formatTimeRange(appointment)}
          </CardText>
        )}
      </View>
      {detailLineCount > 0 && (
        <View style={styles.line}>
          {hasIconLine && icons}
          <CardText color={text} numberOfLines={hasIconLine ? 1 : detailLineCount} style={styles.detail}>
            {showsStatus ? t(`common.status.${status}`) : formatList(appointment.services.map(({ name }) => name))}
          </CardText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    paddingTop: 4,
    paddingStart: 5,
    paddingEnd: 2,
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
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1, fontSize: 12 },
  struck: { textDecorationLine: 'line-through' },
  time: { marginStart: 'auto', paddingEnd: 6, fontSize: 12 },
  detail: { flexShrink: 1, fontSize: 11.5 },
});
