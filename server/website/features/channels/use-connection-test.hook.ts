import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showFailureToast, showSuccessToast } from '../../components/toasts.ts';
import { type Channel, testChannel } from '../../generated/index.ts';
import { channelsQuery } from './channels.service.ts';

export function useConnectionTest(channelId: string): UseMutationResult<Channel, Error, void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async () => (await testChannel({ path: { channelId } })).data,
    onSuccess: async ({ fault }) => {
      // The mutation stays pending until the list has the new status.
      await queryClient.refetchQueries(channelsQuery, { cancelRefetch: false });
      if (fault) showFailureToast(t('channels.test.failure'));
      else showSuccessToast(t('channels.test.success'));
    },
    onError: (error) => showErrorToast(error),
  });
}
