import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { openWebsitePage } from '@/domains/account/website.service';
import { useStyles } from './sign-up-link.styles';

/** The whole sentence is the touch target, since its last words alone would be too small for a thumb. */
export function SignUpLink(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable role="link" style={styles.link} onPress={() => void openWebsitePage('sign-up')}>
      <AppText variant="bodySmall" color="textMuted" isCentered>
        {t('auth.newHere')}{' '}
        <AppText variant="bodySmall" weight="semibold" color="primary">
          {t('auth.setUpCompany')}
        </AppText>
        .
      </AppText>
    </Touchable>
  );
}
