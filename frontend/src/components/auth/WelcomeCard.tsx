import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../i18n/language-context';
import { LANGUAGE_NAMES } from '../../i18n';
import { SPACING } from '../../theme';
import { LanguageSheet } from '../settings/LanguageSheet';
import { Chip, Column, HeaderCard, openSheet, Row, Text } from '../ui';
import { BrandMark } from './BrandMark';
import { WelcomeDrawing } from './WelcomeDrawing';

/** The top of Sign in. It takes the height that the form leaves. */
export function WelcomeCard(): ReactNode {
  const { t } = useTranslation();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  return (
    <HeaderCard style={styles.card}>
      <Row justify="space-between" wraps>
        <Row gap="xs">
          <BrandMark />
          <Text variant="header" weight="bold">
            {t('auth.appName')}
          </Text>
        </Row>
        <Chip
          icon="globe-outline"
          label={languageName}
          aria-label={`${t('account.language')}: ${languageName}`}
          onPress={() => openSheet(<LanguageSheet />)}
        />
      </Row>
      <WelcomeDrawing />
      <Column gap="sm">
        <Text variant="display" role="heading" style={styles.headline}>
          {t('auth.welcome.headline')}
          {'\n'}
          <Text variant="display" color="accent" style={styles.headline}>
            {t('auth.welcome.headlineAccent')}
          </Text>
        </Text>
        <Text color="textSecondary">{t('auth.welcome.tagline')}</Text>
      </Column>
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  headline: { fontSize: 32, lineHeight: 38 },
});
