import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/errors';
import { fetchHistoryCsv, type HistorySelection } from '../../api/history';
import type { Station } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toast';
import { usePlatform } from '../../platform/PlatformContext';
import { createCsvFileName } from './csvFileName';

export function ExportButton({
  station,
  selection,
}: {
  station: Station;
  selection: HistorySelection;
}) {
  const { t } = useTranslation();
  const { fileSharing } = usePlatform();
  const exportCsv = useMutation({
    mutationFn: async () =>
      fileSharing.shareFile({
        name: createCsvFileName(station.name, selection),
        mimeType: 'text/csv',
        text: await fetchHistoryCsv(station.id, selection),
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
}
