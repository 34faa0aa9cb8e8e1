import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING, useColors } from '../../theme';
import { IconButton } from './IconButton';
import { OfflineBanner } from './Notice';
import { Row } from './Stack';
import { Text } from './Text';

interface ScreenProps {
  /** Omit it when the content has its own header. */
  title?: string;
  /** Controls at the end of the title's line. */
  actions?: ReactNode;
  /** Pinned under the title, such as a search field. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself. It then gets no padding: see `useBottomInset`. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The height that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(TabBarLayoutContext)?.height ?? insets.bottom;
}

function TitleBar({ title, actions }: Pick<ScreenProps, 'title' | 'actions'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isTab = useContext(TabBarLayoutContext) !== undefined;
  const hasBackButton = !isTab && navigation.canGoBack();
  return (
    <Row gap="md" style={styles.titleBar}>
      {hasBackButton && (
        <IconButton icon="chevron-back" label={t('common.actions.back')} onPress={() => navigation.goBack()} />
      )}
      <Text
        variant={hasBackButton ? 'header' : 'title'}
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.fill}
      >
        {title}
      </Text>
      <Row>{actions}</Row>
    </Row>
  );
}

export function Screen({
  title,
  actions,
  toolbar,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.column, styles.header]}>
        {title !== undefined && <TitleBar title={title} actions={actions} />}
        <OfflineBanner />
        {toolbar}
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          style={styles.fill}
          bottomOffset={(footer ? footerHeight : 0) + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                tintColor={colors.accent}
                onRefresh={() => void refreshContent()}
              />
            )
          }
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: SPACING.xl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          <View style={[styles.column, styles.footerContent, { paddingBottom: bottomInset + SPACING.md }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.screen },
  header: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  titleBar: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.xs },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm },
  footer: { backgroundColor: colors.background },
  footerContent: { gap: SPACING.sm, paddingTop: SPACING.md },
}));
