import type { ReactElement } from 'react';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { Banner } from '@/components/states/banner';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import { channelSummariesQuery } from '@/domains/channels/channels.service';
import { TemplateSheet } from '@/domains/whatsapp/components/template-sheet';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { PickerField } from './field-frame';
import type { FieldProps } from './field-props';

const EXAMPLE_VARIABLE = '{{contact.firstName}}';

export function WhatsappTemplateInput(props: FieldProps): ReactElement {
  const { t } = props.context;
  const query = useQuery(channelSummariesQuery);
  const { openSheet, controlProps } = useSheet();
  const channel = query.data?.find(({ type, status }) => type === 'whatsapp' && status !== 'disconnected');

  return (
    <QueryView
      query={query}
      skeleton={<RowCardSkeleton rowCount={1} />}
      errorTitle={t('automations.fields.channelsError')}
    >
      {() =>
        channel ? (
          <>
            <PickerField {...props} icon="logo-whatsapp" onPress={openSheet} />
            <Banner
              icon="bulb-outline"
              message={t('automations.fields.templateHint', { example: EXAMPLE_VARIABLE })}
              isRounded
            />
            <TemplateSheet
              {...controlProps}
              channelId={channel.id}
              submitLabel={t('automations.fields.useTemplate')}
              onSubmit={({ template }) => props.onChange(template)}
            />
          </>
        ) : (
          <Banner icon="logo-whatsapp" tone="warning" message={t('automations.fields.noWhatsapp')} isRounded />
        )
      }
    </QueryView>
  );
}
