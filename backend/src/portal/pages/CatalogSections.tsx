import type { Category } from '@chairday/domain';
import { Fragment, type VNode } from 'preact';
import { createSelectionUrl } from '../selection';
import type { ShopContent } from '../shop-content';
import { Row, Section } from './Layout';
import { usePortal } from './page-context';

interface CategoryCardsProps<Item> {
  categories: Category[];
  items: Item[];
  renderItem: (item: Item) => VNode;
}

function CategoryCards<Item extends { category_id: string }>({
  categories,
  items,
  renderItem,
}: CategoryCardsProps<Item>): VNode {
  const groups = categories
    .map((category) => ({ category, members: items.filter((item) => item.category_id === category.id) }))
    .filter(({ members }) => members.length > 0);
  return (
    <>
      {groups.map(({ category, members }) => (
        <Fragment key={category.id}>
          {groups.length > 1 && <h3>{category.name}</h3>}
          <ul class="card">{members.map(renderItem)}</ul>
        </Fragment>
      ))}
    </>
  );
}

/** A service that somebody offers links to `bookingPath`. */
export function ServicesSection({ content, bookingPath }: { content: ShopContent; bookingPath: string }): VNode {
  const { shop, messages, formatMoney } = usePortal();
  const isEmpty = content.services.length === 0;
  return (
    <Section title={messages.services}>
      {(isEmpty || !shop.online_booking_enabled) && (
        <p class="notice accent">{isEmpty ? messages.noServices : messages.bookingOff}</p>
      )}
      <CategoryCards
        categories={content.categories}
        items={content.services}
        renderItem={({ id, name, duration_min, price_minor }) => {
          const isBookable =
            shop.online_booking_enabled && content.workers.some((worker) => worker.service_ids.includes(id));
          return (
            <Row
              key={id}
              title={name}
              subtitle={messages.minutes(duration_min)}
              href={isBookable ? createSelectionUrl(bookingPath, { serviceIds: [id] }) : undefined}
            >
              <span class="price">{formatMoney(price_minor)}</span>
              {isBookable && <span class="pill accent">{messages.book}</span>}
            </Row>
          );
        }}
      />
    </Section>
  );
}

export function ProductsSection({ content }: { content: ShopContent }): VNode {
  const { messages, formatMoney } = usePortal();
  return (
    <Section title={messages.products}>
      <CategoryCards
        categories={content.categories}
        items={content.products}
        renderItem={({ id, name, price_minor }) => (
          <Row key={id} title={name}>
            <span class="price">{formatMoney(price_minor)}</span>
          </Row>
        )}
      />
    </Section>
  );
}
