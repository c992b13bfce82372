import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { openWebsitePage } from '../website.service';
import { useStyles } from './forgot-password-link.styles';

export function ForgotPasswordLink(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable role="link" style={styles.link} onPress={() => void openWebsitePage('forgot-password')}>
      <AppText variant="bodySmall" weight="semibold" color="primary">
        {t('account.forgotPassword')}
      </AppText>
    </Touchable>
  );
}
