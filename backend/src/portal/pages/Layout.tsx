import type { ComponentChildren, VNode } from 'preact';
import { Icon, IconCircle, type IconName, type Tone } from './Icon';
import { usePortal, useSite } from './page-context';
import { createStylesheet } from './stylesheet';

interface PageProps {
  title: string;
  /** The link preview's tags. A page without them is private, and is kept out of search engines. */
  previewTags?: VNode;
  children: ComponentChildren;
}

export function Page({ title, previewTags, children }: PageProps): VNode {
  const site = useSite();
  return (
    <html lang={site.language} dir={site.language === 'ar' ? 'rtl' : 'ltr'}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{'shop' in site && title !== site.shop.name ? `${title} · ${site.shop.name}` : title}</title>
        {previewTags ?? <meta name="robots" content="noindex" />}
        {/* The stylesheet is the project's own text; escaping it would break its selectors. */}
        <style dangerouslySetInnerHTML={{ __html: createStylesheet(site.rootPath) }} />
      </head>
      <body>
        <main>{children}</main>
      </body>
    </html>
  );
}

export function TitleBar({ title, backPath }: { title: string; backPath: string }): VNode {
  const { messages, shop } = usePortal();
  return (
    <header class="bar">
      <a class="circle" href={backPath} aria-label={messages.back}>
        <Icon name="back" />
      </a>
      <div>
        <h1>{title}</h1>
        <small>{shop.name}</small>
      </div>
    </header>
  );
}

export function Section({ title, children }: { title: string; children: ComponentChildren }): VNode {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  href?: string;
  children?: ComponentChildren;
}

/** A list item of a card. `children` are shown at its end. */
export function Row({ title, subtitle, icon, href, children }: RowProps): VNode {
  const Container = href === undefined ? 'div' : 'a';
  return (
    <li>
      <Container class="row" href={href}>
        {icon && <IconCircle name={icon} />}
        <span class="grow">
          <b>{title}</b>
          {subtitle && <small>{subtitle}</small>}
        </span>
        {children}
      </Container>
    </li>
  );
}

export function Outcome({
  icon,
  tone,
  title,
  message,
}: {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}): VNode {
  return (
    <header class="outcome">
      <IconCircle name={icon} tone={tone} size={32} />
      <h1>{title}</h1>
      <p class="secondary">{message}</p>
    </header>
  );
}

export function CallButton(): VNode | null {
  const { shop, messages } = usePortal();
  if (shop.phone === null) return null;
  return (
    <a class="button" href={`tel:${shop.phone}`}>
      <Icon name="phone" />
      {messages.callShop}
    </a>
  );
}
