import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme';
import { askToDiscardChanges } from './ConfirmationSheet';
import { IconButton } from './IconButton';
import { useCloseSheet } from './sheet-store';
import { SheetSurface } from './SheetSurface';
import { SheetTitle } from './SheetTitle';
import { Column, Row } from './Stack';
import { Text } from './Text';

const FOCUSED_FIELD_MARGIN = 48;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as an avatar. The title is then larger. */
  leading?: ReactNode;
  /** Pinned under the title, such as a search field. */
  toolbar?: ReactNode;
  /** The pinned primary action. */
  footer?: ReactNode;
  isTall?: boolean;
  /** False when the content scrolls by itself. */
  isScrollable?: boolean;
  /** Closing asks for a confirmation first. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shrinks the scroll view, which can leave the focused field outside it.
  // React Native's own `Keyboard.isVisible` is still false at that layout.
  function revealFocusedField(): void {
    if (!KeyboardController.isVisible() || contentRef.current === null) return;
    const field = TextInput.State.currentlyFocusedInput() as View | null;
    field?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y: y - FOCUSED_FIELD_MARGIN }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      // On iOS a bounce would take the downward swipe that closes a sheet whose content fits.
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      style={styles.body}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

/** The frame of a quick task. Show the component that renders it with `openSheet`. */
export function Sheet({
  title,
  subtitle,
  leading,
  toolbar,
  footer,
  isTall,
  isScrollable = true,
  hasUnsavedChanges = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const close = useCloseSheet();
  const requestClose = hasUnsavedChanges ? () => askToDiscardChanges(close) : close;

  return (
    <SheetSurface isTall={isTall} canSwipeToClose={!hasUnsavedChanges} onCloseRequest={requestClose}>
      <Column gap="sm" style={styles.header}>
        <Row gap="md">
          {leading}
          <Column isFlexible>
            <SheetTitle variant={leading ? 'title' : 'header'} numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {title}
            </SheetTitle>
            {subtitle !== undefined && (
              <Text variant="secondary" color="textSecondary" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </Column>
          <IconButton icon="close" label={t('common.actions.close')} onPress={requestClose} />
        </Row>
        {toolbar}
      </Column>
      {isScrollable ? <SheetScrollView>{children}</SheetScrollView> : <View style={styles.body}>{children}</View>}
      {footer ? (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      ) : null}
    </SheetSurface>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  body: { flexGrow: 1, flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  footer: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
});
