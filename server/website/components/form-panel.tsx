import { Button, Drawer, Group, Stack } from '@mantine/core';
import { useMounted } from '@mantine/hooks';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MutationState } from './confirmation-dialog.tsx';
import { ErrorAlert } from './error-alert.tsx';
import classes from './form-panel.module.css';
import { DiscardDialog, useNavigationBlocker } from './unsaved-changes.tsx';

interface FormPanelProps {
  title: string;
  submitLabel?: string;
  width?: number;
  /** Closing a panel with unsaved input asks first. */
  isDirty: boolean;
  mutation: MutationState;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  onClose: () => void;
  /** Sits at the start of the footer, for example a Delete button. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** A form in a side panel, which is open while it is mounted. */
export function FormPanel(props: FormPanelProps): ReactElement {
  const { title, submitLabel, width = 480, isDirty, mutation, onSubmit, onClose, secondaryAction, children } = props;
  const { t } = useTranslation();
  const isMounted = useMounted();
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const blocker = useNavigationBlocker({ isDirty, isSaving: mutation.isPending });
  const isDiscardRequested = isCloseRequested || blocker.state === 'blocked';
  const requestClose = (): void => (isDirty ? setIsCloseRequested(true) : onClose());

  function discardInput(): void {
    onClose();
    blocker.proceed?.();
  }

  function resumeEditing(): void {
    setIsCloseRequested(false);
    blocker.reset?.();
  }

  return (
    <>
      <Drawer
        opened={isMounted}
        position="right"
        size={width}
        padding="lg"
        title={title}
        classNames={{ content: classes.content, header: classes.header, body: classes.body }}
        closeButtonProps={{ 'aria-label': t('common.close'), size: 44, iconSize: 22 }}
        closeOnEscape={!isDiscardRequested}
        trapFocus={!isDiscardRequested}
        onClose={requestClose}
      >
        <form noValidate className={classes.form} onSubmit={onSubmit}>
          <div className={classes.fields}>
            <Stack gap={20}>{children}</Stack>
          </div>
          <Stack gap="sm" className={classes.footer}>
            <ErrorAlert error={mutation.error} />
            <Group gap="xs">
              {secondaryAction}
              <Group gap="xs" ml="auto">
                <Button variant="default" onClick={requestClose}>
                  {t('common.cancel')}
                </Button>
                <Button type="submit" loading={mutation.isPending}>
                  {submitLabel ?? t('common.save')}
                </Button>
              </Group>
            </Group>
          </Stack>
        </form>
      </Drawer>
      {isDiscardRequested && <DiscardDialog onDiscard={discardInput} onClose={resumeEditing} />}
    </>
  );
}
