import { createContext, use } from 'react';
import type { SessionManager } from '@/lib/session';
import type { AppServices, BillingService } from '@/services/types';

/** The entry point's services, and the objects that App builds from them once. */
export interface AppRuntime extends AppServices {
  sessionManager: SessionManager;
  billingService: BillingService;
}

export const ServicesContext = createContext<AppRuntime | null>(null);

export function useServices(): AppRuntime {
  const runtime = use(ServicesContext);
  if (!runtime) throw new Error('useServices requires a ServicesContext provider.');
  return runtime;
}
