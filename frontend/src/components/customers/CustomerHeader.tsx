import { createWhatsAppGreeting, type Customer } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { joinDetails } from '../../i18n/join-details';
import { openDialer, openWhatsApp } from '../../services/contact-links';
import { SPACING, type ColorName } from '../../theme';
import { Avatar, Button, Column, Divider, HeaderCard, Row, Text } from '../ui';

const LONG_NAME_LENGTH = 20;

function Figure({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactNode {
  return (
    <Column accessible style={styles.figure}>
      <Text variant="title" color={color} isTabular maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

export function CustomerHeader({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatPhone } = useFormatter();
  const { name, phone, email, summary } = customer;
  return (
    <HeaderCard style={styles.card}>
      <Row gap="md">
        <Avatar name={name} size={56} />
        <Column isFlexible>
          <Text
            variant={name.length > LONG_NAME_LENGTH ? 'header' : 'title'}
            role="heading"
            maxFontSizeMultiplier={1.5}
          >
            {name}
          </Text>
          <Text variant="secondary" color="textSecondary" selectable>
            {joinDetails(
              phone === null ? t('customers.noPhone') : formatPhone(phone),
              customer.is_guest && t('customers.guest'),
            )}
          </Text>
          {email !== null && (
            <Text variant="secondary" color="textSecondary" selectable>
              {email}
            </Text>
          )}
        </Column>
      </Row>
      <Divider />
      <Row gap="lg" align="flex-start" wraps>
        <Figure label={t('customers.detail.spend')} value={formatMoney(summary.spend_minor)} color="accentText" />
        <Figure label={t('customers.detail.visits')} value={String(summary.visit_count)} />
        <Figure
          label={t('customers.detail.noShows')}
          value={String(summary.no_show_count)}
          color={summary.no_show_count > 0 ? 'danger' : undefined}
        />
      </Row>
    </HeaderCard>
  );
}

export function ContactButtons({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  return (
    <Row wraps>
      <Button
        label={t('common.actions.call')}
        icon="call-outline"
        variant="secondary"
        style={styles.button}
        onPress={() => openDialer(phone)}
      />
      <Button
        label={t('common.actions.whatsApp')}
        icon="logo-whatsapp"
        variant="secondary"
        style={styles.button}
        onPress={() => openWhatsApp(phone, createWhatsAppGreeting(shop, null))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  figure: { flexGrow: 1 },
  button: { flexGrow: 1, minWidth: '45%', paddingHorizontal: SPACING.md },
});
