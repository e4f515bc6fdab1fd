import { useFormatter } from '../../hooks/useFormatter';
import {
  MIN_TRIP_DISTANCE_M,
  MIN_TRIP_DURATION_S,
} from '../../simulation/motionTotals';
import { describeClimate } from '../../utils/conditionsText';
import { ActionButton } from '../common/ActionButton';
import { LevelBar } from '../common/LevelBar';
import { PromptDialog } from '../common/PromptDialog';

function describeImport(
  { trips, duplicateCount, shortFragmentCount, skippedPointCount },
  formatter,
) {
  const { formatCount, formatLength } = formatter;
  const sentences = [
    trips.length > 0 &&
      `Simulated in ${trips[0].vehicleName} at ${describeClimate(trips[0].climate, formatter)}.`,
    duplicateCount > 0 &&
      `Skipped ${formatCount(duplicateCount, 'trip')} already in History. To import a drive with another vehicle, delete its trip first.`,
    shortFragmentCount > 0 &&
      `Skipped ${formatCount(shortFragmentCount, 'fragment')} under ${formatLength(MIN_TRIP_DISTANCE_M).text} or ${MIN_TRIP_DURATION_S} seconds.`,
    skippedPointCount > 0 &&
      `Skipped ${formatCount(skippedPointCount, 'point')} without a time or position.`,
  ];
  return {
    icon: trips.length > 0 ? 'check' : 'information-outline',
    title:
      trips.length > 0
        ? `Imported ${formatCount(trips.length, 'trip')}`
        : 'No new trips',
    message: sentences.filter(Boolean).join(' '),
  };
}

/** Shows the `importState` of useGpxImport. */
export function GpxImportDialog({ importState, onClose }) {
  const formatter = useFormatter();
  const { status } = importState;

  if (status === 'reading' || status === 'saving') {
    return (
      <PromptDialog
        icon="file-import-outline"
        title="Importing drives"
        message={importState.fileName}
        isDismissable={false}
        onDismiss={onClose}
      >
        <LevelBar
          label="Import progress"
          percent={importState.progress * 100}
        />
        <ActionButton
          variant="tonal"
          label="Cancel"
          disabled={status === 'saving'}
          onPress={onClose}
        />
      </PromptDialog>
    );
  }

  const outcome =
    status === 'failed'
      ? {
          icon: 'file-alert-outline',
          title: "Couldn't import this file",
          message: `${importState.message} Nothing was saved.`,
        }
      : describeImport(importState, formatter);
  return (
    <PromptDialog {...outcome} onDismiss={onClose}>
      <ActionButton label="OK" onPress={onClose} />
    </PromptDialog>
  );
}
