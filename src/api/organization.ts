import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { flattenPages } from './pages';
import { queryClient } from './queryClient';
import type { paths } from './schema';
import type { Schemas } from './types';

export type Member = Schemas['OrganizationMember'];
export type CodeKind =
  paths['/organization/codes/{kind}/rotation']['post']['parameters']['path']['kind'];

const organizationKeys = {
  all: ['organization'] as const,
  detail: ['organization', 'detail'] as const,
  members: ['organization', 'members'] as const,
};

export function invalidateOrganization(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: organizationKeys.all });
}

/** Always refetches, because another dispatcher may have rotated a code. */
export function useOrganization() {
  return useQuery({
    queryKey: organizationKeys.detail,
    queryFn: ({ signal }) => api.get('/organization', { signal }),
    refetchOnMount: 'always',
  });
}

export function useMembers() {
  return useInfiniteQuery({
    queryKey: organizationKeys.members,
    queryFn: ({ pageParam, signal }) =>
      api.get('/organization/members', { query: { cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    refetchOnMount: 'always',
  });
}

export function useRotateCode() {
  return useMutation({
    mutationFn: (kind: CodeKind) =>
      api.post('/organization/codes/{kind}/rotation', { path: { kind } }),
    onSuccess: organization => queryClient.setQueryData(organizationKeys.detail, organization),
  });
}

export function useRemoveMember() {
  return useMutation({
    mutationFn: (id: string) => api.delete('/organization/members/{id}', { path: { id } }),
    onSettled: invalidateOrganization,
  });
}
