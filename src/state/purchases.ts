import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Entitlement, Offer } from '@/domain/tier';

import { useAppRuntime } from './app-runtime';

/** The entitlement is stored even if the Paywall has closed meanwhile, as it does after an unlock. */
export function usePurchase(): UseMutationResult<Entitlement, Error, Offer> {
  const { services, stores } = useAppRuntime();
  return useMutation({
    mutationFn: ({ tier, period }) => services.billing.purchase(tier, period),
    onSuccess: (entitlement) => stores.entitlement.saveValue(entitlement),
  });
}

export function useRestorePurchases(): UseMutationResult<Entitlement, Error, void> {
  const { services, stores } = useAppRuntime();
  return useMutation({
    mutationFn: () => services.billing.restore(),
    onSuccess: (entitlement) => stores.entitlement.saveValue(entitlement),
  });
}
