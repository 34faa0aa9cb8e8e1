import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SHADOWS, SPACING } from '../../theme';
import { Illustration, Text } from '../ui';
import type { StatusFilter } from './day-layout';

/** Floats over a grid without appointments, and lets touches through to it. */
export function EmptyDayHint({ statusFilter }: { statusFilter: StatusFilter }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFiltered = statusFilter !== 'standard' && statusFilter !== 'all';
  return (
    <View style={styles.overlay}>
      <View style={styles.hint}>
        <Illustration name="calendar" />
        <Text color="textSecondary" isCentered>
          {t(isFiltered ? 'schedule.filter.noMatches' : 'schedule.emptyDay')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  hint: {
    maxWidth: 220,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
