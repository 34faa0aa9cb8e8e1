import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { useIsOffline } from './offline-context';
import { Row } from './Stack';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

/** An inline message. A warning or an error is announced to screen readers when it appears. */
export function Notice({ message, tone = 'danger', icon, action }: NoticeProps): ReactNode {
  const colors = useColors();
  const { fill, text } = TONES[tone];
  const isAlert = tone === 'danger' || tone === 'warning';

  useAnnouncement(isAlert ? message : undefined);

  return (
    <Row style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon ?? (isAlert ? 'alert-circle-outline' : 'information-circle-outline')} size={18} color={text} />
      <Text
        role={isAlert ? 'alert' : undefined}
        variant="secondary"
        weight="medium"
        color={text}
        style={styles.message}
      >
        {message}
      </Text>
      {action}
    </Row>
  );
}

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return useIsOffline() && <Notice tone="warning" icon="cloud-offline-outline" message={t('common.offlineBanner')} />;
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.md, borderRadius: RADIUS.input },
  message: { flex: 1 },
});
