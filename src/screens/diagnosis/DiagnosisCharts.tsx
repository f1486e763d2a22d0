import { useTranslation } from 'react-i18next';
import type { DiagnosisSpan, useDiagnosis } from '../../api/diagnosis';
import { Card } from '../../components/Card';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { SynchronizedCharts } from './SynchronizedCharts';

const SPANS = ['close', 'day', 'week'] as const;

interface DiagnosisChartsProps {
  query: ReturnType<typeof useDiagnosis>;
  span: DiagnosisSpan;
  onChangeSpan: (span: DiagnosisSpan) => void;
}

export function DiagnosisCharts({ query, span, onChangeSpan }: DiagnosisChartsProps) {
  const { t } = useTranslation();
  const { data, error } = query;
  return (
    <>
      <SectionLabel>{t('diagnosis.charts.title')}</SectionLabel>
      <Card>
        <SegmentedControl
          label={t('diagnosis.charts.span')}
          options={SPANS.map(value => ({ value, label: t(`diagnosis.charts.spans.${value}`) }))}
          value={span}
          onChange={onChangeSpan}
        />
        {!data && <RequestErrorNotice error={error} onRetry={() => void query.refetch()} />}
        {data?.resolution === null && <Text color="secondary">{t('events.chart.empty')}</Text>}
        {data?.resolution && (
          <>
            <SynchronizedCharts diagnosis={data} />
            <Text variant="caption" color="tertiary">
              {t(`diagnosis.charts.resolutions.${data.resolution}`)} {t('diagnosis.charts.hint')}
            </Text>
          </>
        )}
      </Card>
    </>
  );
}
