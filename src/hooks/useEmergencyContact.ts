import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type ContactDetails, DEFAULT_DETAILS } from '../domain/emergency/contact';
import type { EmergencyContact } from '../domain/model';
import { useServices } from './useServices';

/** "numberMissing" means that the details are stored without a number, as after a phone transfer. */
type ContactStatus = 'loading' | 'ready' | 'notSet' | 'numberMissing' | 'numberUnreadable';

export interface StoredContact extends ContactDetails {
  status: ContactStatus;
  /** Null unless `status` is "ready". */
  phone: string | null;
  retryPhone: () => void;
}

export function useContactDetails(): UseQueryResult<ContactDetails | null> {
  const { emergencyContact } = useServices();
  return useQuery({
    queryKey: ['emergencyContact', 'details'],
    queryFn: () => emergencyContact.getDetails(),
  });
}

function getContactStatus(
  phoneQuery: UseQueryResult<string | null>,
  hasDetails: boolean,
): ContactStatus {
  if (phoneQuery.data === undefined) return phoneQuery.isFetched ? 'numberUnreadable' : 'loading';
  if (phoneQuery.data !== null) return 'ready';
  return hasDetails ? 'numberMissing' : 'notSet';
}

/** Waits for the secure store only. The details are defaults until the database has answered. */
export function useEmergencyContact(): StoredContact {
  const { emergencyContact } = useServices();
  const details = useContactDetails().data ?? null;
  const phoneQuery = useQuery({
    queryKey: ['emergencyContact', 'phone'],
    queryFn: () => emergencyContact.getPhone(),
  });
  return {
    ...(details ?? DEFAULT_DETAILS),
    status: getContactStatus(phoneQuery, details !== null),
    phone: phoneQuery.data ?? null,
    retryPhone: () => void phoneQuery.refetch(),
  };
}

export function useSaveContact(): UseMutationResult<void, Error, EmergencyContact> {
  const { emergencyContact } = useServices();
  return useMutation({
    meta: { affectedQueries: ['emergencyContact'] },
    mutationFn: (contact) => emergencyContact.saveContact(contact),
  });
}

export function useRemoveContact(): UseMutationResult<void, Error, void> {
  const { emergencyContact } = useServices();
  return useMutation({
    meta: { affectedQueries: ['emergencyContact'] },
    mutationFn: () => emergencyContact.removeContact(),
  });
}
