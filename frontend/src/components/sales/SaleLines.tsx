import {
  MAX_PRODUCT_QUANTITY,
  MAX_PRODUCTS_PER_SALE,
  type Appointment,
  type Product,
  type SoldProduct,
} from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Column, IconButton, ListCard, openSheet, Row, Text, TextButton } from '../ui';
import { AmountSheet } from './AmountSheet';
import { ProductSheet } from './ProductSheet';
import { changeQuantity, getFullPrice, type SaleDraft } from './sale-draft';

const DISCOUNT_PERCENTS = [10, 20, 50];

interface LineProps {
  name: string;
  amountMinor: number;
  /** Shown under the name. */
  children?: ReactNode;
}

function Line({ name, amountMinor, children }: LineProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <Column style={styles.line}>
      <Row accessible gap="md" align="flex-start">
        <Column isFlexible>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
        </Column>
        <Text variant="strong" isTabular color={amountMinor < 0 ? 'accentText' : 'textPrimary'}>
          {formatMoney(amountMinor)}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

function ProductLine({ product, onStep }: { product: SoldProduct; onStep: (difference: number) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { name, price_minor, quantity } = product;
  return (
    <Line name={name} amountMinor={price_minor * quantity}>
      <Row gap="none" style={styles.quantity}>
        <IconButton
          icon={quantity === 1 ? 'trash-outline' : 'remove-circle-outline'}
          variant="plain"
          label={t('sales.decrease', { name })}
          onPress={() => onStep(-1)}
        />
        <Text variant="secondary" color="textSecondary" isTabular aria-live="polite">
          {`${quantity} × ${formatMoney(price_minor)}`}
        </Text>
        <IconButton
          icon="add-circle-outline"
          variant="plain"
          label={t('sales.increase', { name })}
          isDisabled={quantity === MAX_PRODUCT_QUANTITY}
          onPress={() => onStep(1)}
        />
      </Row>
    </Line>
  );
}

interface SaleLinesProps {
  appointment: Appointment | null;
  draft: SaleDraft;
  isDirty: boolean;
  onChange: (fields: Partial<SaleDraft>) => void;
}

/** The bill: services, discount and products, with the controls that change them. */
export function SaleLines({ appointment, draft, isDirty, onChange }: SaleLinesProps): ReactNode {
  const { t } = useTranslation();

  function addProduct({ id, name, price_minor }: Product): void {
    onChange({ products: changeQuantity(draft.products, { product_id: id, name, price_minor }, 1) });
  }

  function openDiscountSheet(): void {
    openSheet(
      <AmountSheet
        title={t('sales.discount')}
        amountMinor={draft.discount_minor}
        maxMinor={getFullPrice(appointment)}
        percents={DISCOUNT_PERCENTS}
        onSubmit={(discount_minor) => onChange({ discount_minor })}
      />,
    );
  }

  return (
    <ListCard>
      {appointment?.services.map((service) => (
        <Line key={service.service_id} name={service.name} amountMinor={service.price_minor} />
      ))}
      {draft.discount_minor > 0 && <Line name={t('sales.discount')} amountMinor={-draft.discount_minor} />}
      {draft.products.map((product) => (
        <ProductLine
          key={product.product_id}
          product={product}
          onStep={(difference) => onChange({ products: changeQuantity(draft.products, product, difference) })}
        />
      ))}
      <Row justify="space-between" wraps>
        <TextButton
          icon="add"
          label={t('sales.addProduct')}
          isDisabled={draft.products.length === MAX_PRODUCTS_PER_SALE}
          style={styles.action}
          onPress={() => openSheet(<ProductSheet canOpenCatalog={!isDirty} onSelect={addProduct} />)}
        />
        {appointment && <TextButton label={t('sales.discount')} style={styles.action} onPress={openDiscountSheet} />}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 11 },
  quantity: { marginStart: -SPACING.md, marginTop: -SPACING.sm, marginBottom: -11 },
  action: { marginVertical: 0 },
});
