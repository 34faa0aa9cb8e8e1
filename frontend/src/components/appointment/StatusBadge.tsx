import type { AppointmentStatus } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type IconName, type Tone } from '../ui';

const STATUS_STYLES: Record<AppointmentStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'time' },
  confirmed: { tone: 'accent', icon: 'ellipse' },
  completed: { tone: 'neutral', icon: 'checkmark-circle' },
  no_show: { tone: 'danger', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'ban' },
};

export function StatusBadge({ status }: { status: AppointmentStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} {...STATUS_STYLES[status]} />;
}
