import { Button, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronForward } from 'react-icons/io5';
import { Navigate, useOutletContext } from 'react-router';
import { switchCompany } from '../../api/session.ts';
import { CardPage } from '../../components/card-page.tsx';
import { ErrorAlert } from '../../components/error-alert.tsx';
import { Person } from '../../components/person.tsx';
import type { BrowserSession } from '../../generated/index.ts';
import { SignOutLink } from './footer-links.tsx';
import { useReturnPath } from './use-return-path.hook.ts';

export function CompanyPickerPage(): ReactElement {
  const { t } = useTranslation();
  const returnPath = useReturnPath();
  const { email, companies } = useOutletContext<BrowserSession>();
  const mutation = useMutation({ mutationFn: switchCompany });
  if (companies.length === 0) return <Navigate to="/companies/new" replace />;
  if (mutation.isSuccess) return <Navigate to={returnPath} replace />;

  return (
    <CardPage
      title={t('auth.companyPicker.title')}
      description={t('auth.signedInAs', { email })}
      footer={<SignOutLink />}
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
