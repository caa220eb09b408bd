import type { Period, Report } from '@barbershop/rules/reports';
import type { ReactElement } from 'react';
import { Banner } from '@/src/components/common/Banner';
import { HeroCard } from '@/src/components/common/HeroCard';
import { Row } from '@/src/components/common/Row';
import { useBook } from '@/src/hooks/useBook';
import { useFormat } from '@/src/hooks/useFormat';
import { t } from '@/src/i18n';
import { percent } from '@/src/lib/figures';
import { chartBars } from '@/src/lib/report-view';
import { BarChart } from './BarChart';
import { Figure } from '@/src/components/common/Figure';
import { Ranking } from './Ranking';

interface Props {
  period: Period;
  report: Report;
  pending: number;
  updating: boolean;
}

export function ReportBody({
  period,
  report,
  pending,
  updating,
}: Props): ReactElement {
  const shop = useBook((book) => book.shop);
  const format = useFormat();
  return (
    <>
      {pending > 0 && (
        <Banner
          wrap
          tone="warn"
          text={t('reports.pending', { count: pending })}
        />
      )}
      <HeroCard
        testID="earnings"
        label={t(updating ? 'reports.updating' : 'reports.earnings')}
        value={format.money(report.earnings)}
      >
        <BarChart
          key={`${period} ${report.bars[0]?.start}`}
          bars={chartBars(period, report.bars, shop)}
        />
      </HeroCard>
      <Row wrap>
        <Figure
          label={t('reports.appointments')}
          value={t('reports.number', { count: report.appointmentCount })}
        />
        <Figure
          label={t('reports.noShowRate')}
          value={percent(report.noShowRate)}
        />
      </Row>
      <Ranking
        title={t('reports.topServices')}
        rows={report.topServices.map(({ name, count, earnings }) => ({
          name,
          earnings,
          detail: t('reports.sold', { count }),
        }))}
      />
      <Ranking
        title={t('reports.byBarber')}
        rows={(report.byBarber ?? []).map(
          ({ displayName, count, earnings }) => ({
            name: displayName,
            earnings,
            detail: t('finance.payments', { count }),
          }),
        )}
      />
    </>
  );
}
