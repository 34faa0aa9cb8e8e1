import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { PortalContext, SiteContext } from '../portal-context';

const pageContext = createContext<SiteContext | PortalContext | null>(null);

export const SiteContextProvider = pageContext.Provider;

export function useSite(): SiteContext | PortalContext {
  const context = useContext(pageContext);
  if (context === null) throw new Error('useSite requires a SiteContextProvider');
  return context;
}

export function usePortal(): PortalContext {
  const context = useSite();
  if (!('shop' in context)) throw new Error('usePortal requires a context with a shop');
  return context;
}
