import { Anchor, Button, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronForward } from 'react-icons/io5';
import { Navigate, useOutletContext } from 'react-router';
import { signOut, switchCompany } from '../../api/session.ts';
import { CardPage } from '../../components/card-page.tsx';
import { ErrorAlert } from '../../components/error-alert.tsx';
import { Person } from '../../components/person.tsx';
import { showErrorToast } from '../../components/toasts.ts';
import type { BrowserSession } from '../../generated/index.ts';
import { useReturnPath } from './use-return-path.hook.ts';

export function CompanyPickerPage(): ReactElement {
  const { t } = useTranslation();
  const returnPath = useReturnPath();
  const { email, companies } = useOutletContext<BrowserSession>();
  const mutation = useMutation({ mutationFn: switchCompany });
  if (mutation.isSuccess) return <Navigate to={returnPath} replace />;

  return (
    <CardPage
      title={t('auth.companyPicker.title')}
      description={t('auth.signedInAs', { email })}
      footer={
        <Anchor component="button" fw={600} onClick={() => void signOut().catch(showErrorToast)}>
          {t('shell.signOut')}
        </Anchor>
      }
    >
      <Stack gap="xs">
        {companies.map(({ id, name, role }) => (
          <Button
            key={id}
            variant="default"
            h={64}
            px="sm"
            ta="start"
            fw={400}
            justify="space-between"
            rightSection={<IoChevronForward size={18} />}
            loading={mutation.isPending && mutation.variables === id}
            onClick={() => mutation.mutate(id)}
          >
            <Person id={id} name={name} detail={t(`common.roles.${role}`)} />
          </Button>
        ))}
        <ErrorAlert error={mutation.error} />
      </Stack>
    </CardPage>
  );
}
