import { LIMITS } from '@barbershop/rules/limits';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { EmptyState } from '@/src/components/common/EmptyState';
import { Loading } from '@/src/components/common/Loading';
import { Screen } from '@/src/components/common/Screen';
import { PeriodPicker } from '@/src/components/reports/PeriodPicker';
import { ReportBody } from '@/src/components/reports/ReportBody';
import { useReport } from '@/src/hooks/reports/useReport';
import { useReportPeriod } from '@/src/hooks/reports/useReportPeriod';
import { useIsOwner } from '@/src/hooks/useBook';
import { t } from '@/src/i18n';

export function ReportsScreen(): ReactElement {
  const choice = useReportPeriod();
  const result = useReport(choice.period, choice.first);
  const scope = useIsOwner() ? 'reports.wholeShop' : 'reports.ownWork';

  return (
    <Screen
      title={t('common.tabs.reports')}
      subtitle={t(scope)}
      pinned={<PeriodPicker {...choice} />}
    >
      {result.state === 'ready' && (
        <ReportBody period={choice.period} {...result} />
      )}
      {result.state === 'loading' && <Loading />}
      {result.state === 'offline' && (
        <EmptyState
          icon={WifiOff}
          title={t('reports.offline')}
          message={t('reports.offlineHint', { days: LIMITS.cacheDays })}
        >
          <Button
            kind="secondary"
            label={t('common.retry')}
            onPress={result.retry}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
