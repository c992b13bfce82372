import { Avatar, Box, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoArrowUp } from 'react-icons/io5';
import { createBrandColors } from '../../../../widget/brand-colors.ts';
import { getInitials } from '../../../../widget/initials.ts';
import { useProfile } from '../../../api/profile-context.ts';
import { buildTokenVariables } from '../../../theme/css-variables.ts';
import { LIGHT_COLORS } from '../../../theme/tokens.ts';
import classes from './widget-preview.module.css';

// The widget has no dark theme.
const WIDGET_COLORS = buildTokenVariables(LIGHT_COLORS);

export function WidgetPreview({ greeting, color }: { greeting: string; color: string }): ReactElement {
  const { t } = useTranslation();
  const { company } = useProfile();
  const brandColors = createBrandColors(CSS.supports('color', color) ? color : LIGHT_COLORS.primary);

  return (
    <div className={classes.panel} style={{ ...WIDGET_COLORS, ...brandColors }}>
      <Group gap="sm" wrap="nowrap" className={classes.header}>
        <Avatar aria-hidden size={44} classNames={{ placeholder: classes.avatar }}>
          {getInitials(company.name)}
        </Avatar>
        <Box miw={0}>
          <Text fw={600} truncate>
            {company.name}
          </Text>
          <Text size="sm">{t('channels.webchat.preview.subtitle')}</Text>
        </Box>
      </Group>
      <div className={classes.thread}>
        <div dir="auto" className={classes.companyBubble}>
          {greeting.trim() || t('channels.webchat.preview.greeting')}
        </div>
        <div className={classes.visitorBubble}>{t('channels.webchat.preview.question')}</div>
      </div>
      <Group gap="xs" p="xs" wrap="nowrap" aria-hidden>
        <div className={classes.input}>{t('channels.webchat.preview.input')}</div>
        <div className={classes.sendButton}>
          <IoArrowUp size={20} />
        </div>
      </Group>
    </div>
  );
}
