import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
  const stateName = t(`schedule.connection.${state}`);
  // Connecting lasts a moment at each launch, and its full name would shift the header's layout each time.
  return (
    <View accessible role="status" aria-label={stateName}>
      <Badge label={state === 'connecting' ? '…' : stateName} {...APPEARANCES[state]} />
    </View>
  );
}
