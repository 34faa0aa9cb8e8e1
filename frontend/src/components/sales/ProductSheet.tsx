import { isOffered, type Product } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../api/catalog';
import { useFormatter } from '../../hooks/use-formatter';
import { joinDetails } from '../../i18n/join-details';
import { useShopNavigation } from '../../navigation/routes';
import { closeAllSheets, EmptyState, OptionSheet, QueryContent, Sheet } from '../ui';

interface ProductSheetProps {
  /** Opening the catalog closes the payment form, so it is offered only while the form has nothing to lose. */
  canOpenCatalog: boolean;
  onSelect: (product: Product) => void;
}

export function ProductSheet({ canOpenCatalog, onSelect }: ProductSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const navigation = useShopNavigation();
  const productsQuery = useProductsQuery();
  const products = productsQuery.data?.filter(isOffered) ?? [];

  function openCatalog(): void {
    closeAllSheets();
    navigation.navigate('Catalog');
  }

  function selectProduct(productId: string): void {
    const product = products.find(({ id }) => id === productId);
    if (product) onSelect(product);
  }

  if (products.length > 0) {
    const options = products.map(({ id, name, price_minor, stock_note }) => ({
      value: id,
      title: name,
      subtitle: joinDetails(formatMoney(price_minor), stock_note),
    }));
    return <OptionSheet title={t('sales.addProduct')} options={options} onSelect={selectProduct} />;
  }
  return (
    <Sheet title={t('sales.addProduct')}>
      <QueryContent query={productsQuery}>
        {() => (
          <EmptyState
            illustration="receipt"
            title={t('sales.noProducts.title')}
            message={t('sales.noProducts.message')}
            action={canOpenCatalog ? { label: t('sales.noProducts.action'), onPress: openCatalog } : undefined}
          />
        )}
      </QueryContent>
    </Sheet>
  );
}
