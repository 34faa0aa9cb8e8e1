import type { VNode } from 'preact';
import type { Messages } from '../messages';
import { CallButton, Outcome, Page } from './Layout';
import { useSite } from './page-context';

export function ErrorPage({ kind }: { kind: keyof Messages['errors'] }): VNode {
  const site = useSite();
  const { title, message } = site.messages.errors[kind];
  return (
    <Page title={title}>
      <Outcome icon="alert" tone="warning" title={title} message={message} />
      {'shop' in site && (
        <div class="stack">
          <a class="button primary" href={site.shopPath}>
            {site.messages.shopPage}
          </a>
          <CallButton />
        </div>
      )}
    </Page>
  );
}
