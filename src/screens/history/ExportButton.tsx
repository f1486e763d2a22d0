import { useMutation } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { fetchHistoryCsv, type HistorySelection } from '../../api/history';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toast';
import { usePlatform } from '../../platform/PlatformContext';
import { createCsvFileName } from './csvFileName';

interface ExportButtonProps {
  stationId: string;
  stationName: string;
  selection: HistorySelection;
}

/** Memoized, so that neither a response nor the station's live values render it again. */
export const ExportButton = memo(function ExportButton({
  stationId,
  stationName,
  selection,
}: ExportButtonProps) {
  const { t } = useTranslation();
  const { fileSharing } = usePlatform();
  const exportCsv = useMutation({
    mutationFn: async () =>
      fileSharing.shareFile({
        name: createCsvFileName(stationName, selection),
        mimeType: 'text/csv',
        text: await fetchHistoryCsv(stationId, selection),
      }),
    onError: error =>
      showToast(t('history.exportFailed', { reason: describeError(error) }), 'critical'),
  });
  return (
    <IconButton
      icon="arrow-up-from-bracket"
      label={t('history.export')}
      disabled={exportCsv.isPending}
      onPress={exportCsv.mutate}
    />
  );
});
