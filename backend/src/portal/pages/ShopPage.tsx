import {
  getWeekday,
  listWeekdayRanges,
  listWeekdays,
  parseClockTime,
  toDate,
  type StoryItem,
  type Worker,
} from '@chairday/domain';
import type { VNode } from 'preact';
import type { PortalContext } from '../portal-context';
import type { ShopContent } from '../shop-content';
import { ProductsSection, ServicesSection } from './CatalogSections';
import { Icon } from './Icon';
import { Page, Section } from './Layout';
import { usePortal } from './page-context';

const PREVIEW_TEXT_LENGTH = 200;

/** Empty for a closed day. */
function formatHours({ shop, messages, formatMinuteOfDay }: PortalContext, weekday: number): string {
  return listWeekdayRanges(shop.opening_hours, weekday)
    .map(({ start, end }) => [start, end].map((time) => formatMinuteOfDay(parseClockTime(time))).join(' – '))
    .join(messages.listSeparator);
}

function getCurrentWeekday({ now, shop }: PortalContext): number {
  return getWeekday(toDate(now, shop.timezone));
}

function PreviewTags({ imageUrl }: { imageUrl: string | undefined }): VNode {
  const { shop, messages, settings } = usePortal();
  const description = Array.from(shop.about).slice(0, PREVIEW_TEXT_LENGTH).join('') || messages.preview(shop.name);
  return (
    <>
      <meta name="description" content={description} />
      <meta property="og:type" content="website" />
      <meta property="og:title" content={shop.name} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={`${settings.PORTAL_URL ?? ''}/${shop.slug}`} />
      {imageUrl && <meta property="og:image" content={imageUrl} />}
    </>
  );
}

function Hero(): VNode {
  const context = usePortal();
  const { shop, messages } = context;
  const hours = formatHours(context, getCurrentWeekday(context));
  return (
    <header class="hero">
      {shop.banner_url === null ? <div class="banner" /> : <img class="banner" src={shop.banner_url} alt="" />}
      <div class="stack">
        <h1>{shop.name}</h1>
        <p class="secondary">{hours === '' ? messages.closedToday : messages.today(hours)}</p>
        {shop.address && (
          <p class="secondary">
            <bdi>{shop.address}</bdi>
          </p>
        )}
      </div>
    </header>
  );
}

function ContactLinks(): VNode | null {
  const { shop, messages } = usePortal();
  const { instagram, facebook, tiktok, website } = shop.social;
  const links = Object.entries({
    Instagram: instagram,
    Facebook: facebook,
    TikTok: tiktok,
    [messages.website]: website,
  }).flatMap(([label, url]) => (url === null ? [] : [{ label, url }]));
  if (links.length === 0 && shop.phone === null) return null;
  return (
    <div class="scroller">
      {shop.phone !== null && (
        <a class="chip" href={`tel:${shop.phone}`}>
          <Icon name="phone" />
          {messages.call}
        </a>
      )}
      {links.map(({ label, url }) => (
        <a key={label} class="chip" href={url} rel="noreferrer nofollow">
          {label}
        </a>
      ))}
    </div>
  );
}

function StoriesSection({ stories }: { stories: StoryItem[] }): VNode {
  const { messages } = usePortal();
  return (
    <Section title={messages.stories}>
      <div class="scroller">
        {stories.map(({ id, kind, media_url, thumb_url }, index) =>
          kind === 'video' ? (
            <video
              key={id}
              class="story"
              src={media_url}
              poster={thumb_url}
              aria-label={messages.video(index + 1)}
              controls
              muted
              playsinline
              preload="none"
            />
          ) : (
            <a key={id} href={media_url}>
              <img class="story" src={thumb_url} alt={messages.photo(index + 1)} loading="lazy" />
            </a>
          ),
        )}
      </div>
    </Section>
  );
}

function TeamSection({ workers }: { workers: Worker[] }): VNode {
  return (
    <Section title={usePortal().messages.team}>
      <ul class="team">
        {workers.map(({ id, name, photo_url }) => (
          <li key={id}>
            {photo_url === null ? (
              <span class="circle avatar" aria-hidden="true">
                {Array.from(name)[0]}
              </span>
            ) : (
              <img class="circle avatar" src={photo_url} alt="" loading="lazy" />
            )}
            {name}
          </li>
        ))}
      </ul>
    </Section>
  );
}

function HoursSection(): VNode {
  const context = usePortal();
  const { shop, messages, formatWeekday } = context;
  return (
    <Section title={messages.hours}>
      <ul class="card hours">
        {listWeekdays(shop.week_start).map((weekday) => (
          <li key={weekday} class="row" aria-current={weekday === getCurrentWeekday(context) ? 'date' : undefined}>
            <span class="grow">{formatWeekday(weekday, 'weekday')}</span>
            <span>{formatHours(context, weekday) || messages.closed}</span>
          </li>
        ))}
      </ul>
    </Section>
  );
}

export function ShopPage({ content }: { content: ShopContent }): VNode {
  const { shop, messages, shopPath } = usePortal();
  return (
    <Page title={shop.name} previewTags={<PreviewTags imageUrl={shop.banner_url ?? content.stories[0]?.thumb_url} />}>
      <Hero />
      <ContactLinks />
      {content.stories.length > 0 && <StoriesSection stories={content.stories} />}
      <ServicesSection content={content} bookingPath={`${shopPath}/book`} />
      {shop.about && (
        <Section title={messages.about}>
          <p class="card padded about" dir="auto">
            {shop.about}
          </p>
        </Section>
      )}
      {content.workers.length > 0 && <TeamSection workers={content.workers} />}
      {content.products.length > 0 && <ProductsSection content={content} />}
      <HoursSection />
    </Page>
  );
}
