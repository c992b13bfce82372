import { useEffect, useState } from 'preact/hooks';
import { getErrorCode } from '../api-client.ts';
import { getWidgetConfig, type WidgetConfig } from '../generated/index.ts';
import { texts } from '../translations/locale.ts';

const FALLBACK_CONFIG: WidgetConfig = { companyName: texts.defaultTitle, replyTargetMinutes: null };

/** Returns null while loading, for an unknown `widgetKey`, and on a site that the channel does not allow. */
export function useWidgetConfig(widgetKey: string): WidgetConfig | null {
  const [config, setConfig] = useState<WidgetConfig | null>(null);

  useEffect(() => {
    getWidgetConfig({ path: { widgetKey } }).then(
      ({ data }) => setConfig(data),
      (error: unknown) => {
        const code = getErrorCode(error);
        if (code === 'not_found') console.error(`Kontor: unknown data-widget-key "${widgetKey}".`);
        else if (code === 'forbidden') console.error(`Kontor: ${location.origin} is not an allowed site.`);
        else setConfig(FALLBACK_CONFIG);
      },
    );
  }, [widgetKey]);

  return config;
}
