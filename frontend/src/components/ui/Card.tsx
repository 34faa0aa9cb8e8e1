import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  ColorSchemeContext,
  createThemedStyles,
  HEADER_CARD_GRADIENT,
  RADIUS,
  SHADOWS,
  SPACING,
  useIsDark,
} from '../../theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a hairline between each two. */
export function ListCard({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualized list, drawn so that consecutive rows look like a `ListCard`. */
export function ListCardItem({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/** The dark card at the top of a screen. Its content uses the dark theme's colours in both themes. */
export function HeaderCard({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const styles = useStyles();
  const isDark = useIsDark();
  return (
    <ColorSchemeContext value="dark">
      <LinearGradient
        colors={HEADER_CARD_GRADIENT}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.header, isDark && styles.outlined, style]}
      >
        {children}
      </LinearGradient>
    </ColorSchemeContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    boxShadow: SHADOWS.card,
  },
  padded: { paddingVertical: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.divider },
  item: { backgroundColor: colors.surface, paddingHorizontal: SPACING.lg },
  firstItem: { borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  lastItem: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
  header: { borderRadius: RADIUS.sheet, padding: SPACING.screen, overflow: 'hidden' },
  outlined: { borderWidth: 1, borderColor: colors.divider },
}));
