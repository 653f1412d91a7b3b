import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Entitlement, Offer } from '@/domain/tier';

import { useAppRuntime } from './app-runtime';
import { saveEntitlement } from './entitlement';

/** The entitlement is stored even if the Paywall has closed meanwhile, as it does after an unlock. */
export function usePurchase(): UseMutationResult<Entitlement, Error, Offer> {
  const runtime = useAppRuntime();
  return useMutation({
    mutationFn: ({ tier, period }) => runtime.services.billing.purchase(tier, period),
    onSuccess: (entitlement) => saveEntitlement(runtime, entitlement),
  });
}

export function useRestorePurchases(): UseMutationResult<Entitlement, Error, void> {
  const runtime = useAppRuntime();
  return useMutation({
    mutationFn: () => runtime.services.billing.restore(),
    onSuccess: (entitlement) => saveEntitlement(runtime, entitlement),
  });
}
