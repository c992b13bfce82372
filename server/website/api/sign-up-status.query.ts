import { queryOptions } from '@tanstack/react-query';
import { getSignUpStatus } from '../generated/index.ts';

export const signUpStatusQuery = queryOptions({
  queryKey: ['sign-up-status'],
  queryFn: async () => (await getSignUpStatus()).data,
  staleTime: 'static',
});
