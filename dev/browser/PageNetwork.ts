import { setTimeout as sleep } from 'node:timers/promises';
import type { Page, Request, Route } from 'playwright-core';
import { getTestEnvironment } from '../environments';

const IDLE_DURATION_MS = 600;
const IDLE_TIMEOUT_MS = 30_000;
const { ports } = getTestEnvironment();

function isListenStream(url: URL): boolean {
  return url.pathname.includes('/Listen/channel');
}

function isRead(url: URL): boolean {
  return Number(url.port) === ports.firestore && !isListenStream(url);
}

function isReadOf(request: Request, collectionNames: string[]): boolean {
  const body = request.postData() ?? '';
  return collectionNames.some((name) => body.includes(`"collectionId":"${name}"`) || body.includes(`/${name}/`));
}

/** Network conditions for one page. Collection names are Firestore's, such as `customers`. */
export class PageNetwork {
  private readonly page: Page;
  private readonly pendingRequests = new Set<Request>();
  private lastActivityTime = Date.now();

  constructor(page: Page) {
    this.page = page;
    page.on('request', (request) => {
      if (!isListenStream(new URL(request.url()))) this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.settleRequest(request));
    page.on('requestfailed', (request) => this.settleRequest(request));
  }

  /** Resolves once no request has been pending for a moment, which also lets animations end. */
  async waitForIdle(): Promise<void> {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    this.lastActivityTime = Date.now();
    while (this.pendingRequests.size > 0 || Date.now() - this.lastActivityTime < IDLE_DURATION_MS) {
      if (Date.now() > deadline) return;
      await sleep(50);
    }
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  /** Leaves new requests of the live stream unanswered. */
  async blockListenStream(): Promise<void> {
    await this.page.route(isListenStream, () => undefined);
  }

  /** Leaves reads of the collections unanswered, for a loading state. */
  async delayReads(collectionNames: string[]): Promise<void> {
    await this.interceptReads(collectionNames, (route) => this.settleRequest(route.request()));
  }

  /** Fails reads of the collections, for an error state. */
  async failReads(collectionNames: string[]): Promise<void> {
    const json = { error: { code: 500, status: 'INTERNAL', message: 'Injected read failure.' } };
    await this.interceptReads(collectionNames, (route) => route.fulfill({ status: 500, json }));
  }

  /** Leaves calls of the callable unanswered, for a saving state. */
  async delayCalls(functionName: string): Promise<void> {
    await this.page.route(`**/${functionName}`, (route) => this.settleRequest(route.request()));
  }

  /** Fails calls of the callable as an unreachable server does. */
  async failCalls(functionName: string): Promise<void> {
    await this.page.route(`**/${functionName}`, (route) => route.abort());
  }

  /** Removes every injected fault. */
  async restore(): Promise<void> {
    await this.page.unrouteAll();
    await this.page.context().setOffline(false);
  }

  private async interceptReads(collectionNames: string[], handleRead: (route: Route) => unknown): Promise<void> {
    await this.blockListenStream();
    await this.page.route(isRead, (route, request) =>
      isReadOf(request, collectionNames) ? handleRead(route) : route.fallback(),
    );
  }

  private settleRequest(request: Request): void {
    if (this.pendingRequests.delete(request)) this.lastActivityTime = Date.now();
  }
}
