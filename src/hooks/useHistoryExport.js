import { useState } from 'react';
import { useToast } from '../components/common/Toast';
import { buildHistoryCsv } from '../sharing/historyCsv';
import { getDayKey } from '../trips/tripTime';
import { createTimeSlicer } from '../utils/timeSlicer';
import { useFormatter } from './useFormatter';
import { useServices } from './useRuntime';

export function useHistoryExport(trips) {
  const { clock, fileSharing } = useServices();
  const { units } = useFormatter();
  const showToast = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportHistory() {
    setIsExporting(true);
    try {
      await fileSharing.shareFile({
        fileName: `kilotrip-trips-${getDayKey(clock.getNowMillis())}.csv`,
        mimeType: 'text/csv',
        content: await buildHistoryCsv(trips, {
          units,
          slicer: createTimeSlicer(),
        }),
        encoding: 'utf8',
      });
    } catch {
      showToast({
        message: "Couldn't export your trips.",
        action: { label: 'Try again', onPress: exportHistory },
      });
    } finally {
      setIsExporting(false);
    }
  }

  return { isExporting, exportHistory };
}
