import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionStore, type ConnectionState } from '../../stores/connection';
import { Badge, type IconName, type Tone } from '../ui';

const APPEARANCES: Record<ConnectionState, { tone: Tone; icon: IconName }> = {
  connecting: { tone: 'neutral', icon: 'ellipse' },
  live: { tone: 'accent', icon: 'ellipse' },
  polling: { tone: 'warning', icon: 'sync' },
  offline: { tone: 'danger', icon: 'cloud-offline' },
};

export function ConnectionBadge(): ReactNode {
  const { t } = useTranslation();
  const state = useConnectionStore((store) => store.state);
  return <Badge label={t(`schedule.connection.${state}`)} {...APPEARANCES[state]} />;
}
