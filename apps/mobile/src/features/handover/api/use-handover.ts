import type { HandoverSummary } from '@port-tally/sync';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { handheld, queryClient, toastFailure } from '@/shared/api';

const keyOf = (shiftId: string): string[] => ['handover', shiftId];

export function useHandoverOf(shiftId: string): UseQueryResult<HandoverSummary> {
  return useQuery({ queryKey: keyOf(shiftId), queryFn: () => handheld.shifts.handoverOf(shiftId) });
}

export function useEndShift(
  onEnded: (shiftId: string) => void,
): UseMutationResult<HandoverSummary, Error, string> {
  return useMutation({
    mutationFn: (note: string) => handheld.shifts.close(note),
    onError: (failure) => toastFailure(failure),
    onSuccess(summary) {
      queryClient.setQueryData(keyOf(summary.shift.id), summary);
      onEnded(summary.shift.id);
    },
  });
}
