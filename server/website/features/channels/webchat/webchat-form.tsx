import { ColorInput, TagsInput, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/section.tsx';
import type { WebchatChannelInput } from '../../../generated/index.ts';
import { LIGHT_COLORS, TONES } from '../../../theme/tokens.ts';
import { ChannelFormLayout } from '../channel-form-layout.tsx';
import { validateChannelInput } from '../channel-rules.ts';
import type { ChannelFormProps } from '../channels.service.ts';
import { CopyableText } from '../copyable-text.tsx';
import { SettingsSection } from '../settings-section.tsx';
import { WidgetPreview } from './widget-preview.tsx';

const COLOR_SWATCHES = TONES.map((tone) => LIGHT_COLORS[tone]);

interface WebchatValues {
  name: string;
  settings: Required<WebchatChannelInput['settings']>;
}

function addMissingScheme(site: string): string {
  return /^https?:\/\//i.test(site) ? site : `https://${site}`;
}

function buildWebchatInput({
  name,
  settings: { greeting, color, allowedOrigins },
}: WebchatValues): WebchatChannelInput {
  const settings = {
    greeting: greeting.trim() || undefined,
    color,
    allowedOrigins: allowedOrigins.map(addMissingScheme),
  };
  return { type: 'webchat', name: name.trim(), settings };
}

function buildEmbedSnippet(widgetKey: string): string {
  return `<script src="${window.location.origin}/widget.js" data-widget-key="${widgetKey}" defer></script>`;
}

export function WebchatForm(props: ChannelFormProps<'webchat'>): ReactElement {
  const { channel } = props;
  const { t } = useTranslation();
  const form = useForm<WebchatValues>({
    initialValues: {
      name: channel?.name ?? t('channels.webchat.defaultName'),
      settings: { greeting: '', color: LIGHT_COLORS.primary, allowedOrigins: [], ...channel?.settings },
    },
    validate: (values) => validateChannelInput(buildWebchatInput(values)),
  });

  const sidebar = (
    <>
      {channel && (
        <Section title={t('channels.webchat.embed.title')} description={t('channels.webchat.embed.description')}>
          <CopyableText text={buildEmbedSnippet(channel.widgetKey)} copyLabel={t('channels.webchat.embed.copy')} />
        </Section>
      )}
      <Section title={t('channels.webchat.preview.title')}>
        <WidgetPreview greeting={form.values.settings.greeting} color={form.values.settings.color} />
      </Section>
    </>
  );

  return (
    <ChannelFormLayout
      {...props}
      form={form}
      buildInput={buildWebchatInput}
      hasConnectionTest={false}
      sidebar={sidebar}
    >
      <SettingsSection nameInputProps={form.getInputProps('name')}>
        <TextInput
          label={t('channels.webchat.greeting')}
          description={t('channels.webchat.greetingHint')}
          placeholder={t('channels.webchat.preview.greeting')}
          {...form.getInputProps('settings.greeting')}
        />
        <ColorInput
          label={t('channels.webchat.color')}
          description={t('channels.webchat.colorHint')}
          swatches={COLOR_SWATCHES}
          withEyeDropper={false}
          {...form.getInputProps('settings.color')}
        />
        <TagsInput
          label={t('channels.webchat.allowedSites')}
          description={t('channels.webchat.allowedSitesHint')}
          placeholder="www.example.com"
          splitChars={[',', ' ']}
          inputMode="url"
          autoCapitalize="none"
          {...form.getInputProps('settings.allowedOrigins')}
        />
      </SettingsSection>
    </ChannelFormLayout>
  );
}
