import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, Banner, Screen, ScrollContent } from '@/components';
import { useNow } from '@/features/alerts/useNow';
import { buildSnapshot } from '@/features/widgets/buildSnapshot';
import { QuoteWidgetPreferences } from '@/features/widgets/QuoteWidgetPreferences';
import { WidgetPreview } from '@/features/widgets/WidgetPreview';
import { useLibrary, useRuntime } from '@/runtime/hooks';

export function WidgetSettingsScreen(): ReactNode {
  const { t } = useTranslation('widgets');
  const runtime = useRuntime();
  const data = useLibrary((library) => library);
  const now = useNow();
  const snapshot = useMemo(() => buildSnapshot(data, now, runtime), [data, now, runtime]);
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <ScrollContent>
        <WidgetPreview snapshot={snapshot} now={now} />
        <QuoteWidgetPreferences />
        <Banner
          tone="neutral"
          icon={LayoutGrid}
          title={t('help.title')}
          message={t('help.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
