import { Badge, Button, Grid, Group, Paper, Stack } from '@mantine/core';
import type { FormErrors, UseFormReturnType } from '@mantine/form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorAlert } from '../../components/error-alert.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { UnsavedChangesGuard } from '../../components/unsaved-changes.tsx';
import { type ChannelInput, createChannel, updateChannel } from '../../generated/index.ts';
import { ChannelStatus } from './channel-status.tsx';
import { type ChannelFormProps, channelsQuery, isConnectedOrBroken } from './channels.service.ts';
import { useConnectionTest } from './use-connection-test.hook.ts';

interface ChannelFormLayoutProps<TValues> extends ChannelFormProps {
  form: UseFormReturnType<TValues>;
  buildInput: (values: TValues) => ChannelInput;
  /** False for web chat, which connects to no other service. */
  hasConnectionTest?: boolean;
  sidebar: ReactNode;
  children: ReactNode;
}

/** Saves a channel's form, then tests the connection and shows the channel's health. */
export function ChannelFormLayout<TValues>(props: ChannelFormLayoutProps<TValues>): ReactElement {
  const { channelId, channel, form, buildInput, hasConnectionTest = true, sidebar, children } = props;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const connectionTest = useConnectionTest(channelId);

  const saveMutation = useMutation({
    mutationFn: async ({ values, isRetry }: { values: TValues; isRetry: boolean }) => {
      const body = buildInput(values);
      if (!channel) await createChannel({ body: { ...body, id: channelId } });
      // A repeated creation returns the first result, without the edits made since.
      if (channel || isRetry) await updateChannel({ path: { channelId }, body });
    },
    onSuccess: async (_result, { values }) => {
      await queryClient.refetchQueries(channelsQuery, { cancelRefetch: false });
      form.resetDirty(values);
      if (hasConnectionTest) connectionTest.mutate();
      else showSuccessToast(t('common.saved'));
    },
  });

  function focusFirstError(errors: FormErrors): void {
    const [fieldPath = ''] = Object.keys(errors);
    form.getInputNode(fieldPath)?.focus();
  }

  const submitForm = form.onSubmit(
    (values) => saveMutation.mutate({ values, isRetry: saveMutation.isError }),
    focusFirstError,
  );

  return (
    <Grid>
      <Grid.Col span={{ base: 12, lg: 7 }}>
        <form noValidate onSubmit={submitForm}>
          <Stack>
            {children}
            <ErrorAlert error={saveMutation.error} />
            <Paper withBorder px={20} py="md">
              <Group>
                <div role="status" aria-label={t('channels.status')}>
                  {connectionTest.isPending && <Badge>{t('channels.test.pending')}</Badge>}
                  {!connectionTest.isPending && channel && <ChannelStatus channel={channel} />}
                  {!channel && <Badge color="neutral">{t('channels.statuses.new')}</Badge>}
                </div>
                <Group gap="xs" ml="auto" justify="flex-end">
                  {hasConnectionTest && isConnectedOrBroken(channel) && !form.isDirty() && (
                    <Button variant="light" loading={connectionTest.isPending} onClick={() => connectionTest.mutate()}>
                      {t('channels.test.action')}
                    </Button>
                  )}
                  <Button type="submit" loading={saveMutation.isPending}>
                    {t(isConnectedOrBroken(channel) ? 'common.save' : 'channels.connect')}
                  </Button>
                </Group>
              </Group>
            </Paper>
          </Stack>
        </form>
        {form.isDirty() && <UnsavedChangesGuard />}
      </Grid.Col>
      <Grid.Col span={{ base: 12, lg: 5 }}>
        <Stack pos="sticky" top="var(--mantine-spacing-md)">
          {sidebar}
        </Stack>
      </Grid.Col>
    </Grid>
  );
}
