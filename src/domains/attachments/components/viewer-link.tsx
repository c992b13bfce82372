import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { useAppNavigation } from '../../routes/use-app-navigation.hook';
import type { AttachmentFile } from '../attachment-file';

interface ViewerLinkProps extends PropsWithChildren {
  file: AttachmentFile;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Opens the file in the viewer when pressed. */
export function ViewerLink({ file, ...touchableProps }: ViewerLinkProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable
      {...touchableProps}
      aria-label={t('attachments.open', { name: file.name })}
      onPress={() => navigation.navigate('AttachmentViewer', { file })}
    />
  );
}
