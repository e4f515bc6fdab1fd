import { useCallback, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { estimateGridIntensity } from '../../grid/gridEstimate';
import { useAsyncComputation } from '../../hooks/useAsyncTask';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { PromptDialog } from '../common/PromptDialog';

const FAILURES = {
  offline: { icon: 'wifi-off', title: 'Needs connection' },
  failed: { icon: 'alert-circle-outline', title: "Couldn't estimate" },
};

/** Looks up `zone` `{ code, name }` and stores its intensity on success only. */
export function GridEstimateDialog({ zone, onDone, onDismiss }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const services = useServices();
  const { formatNumber } = useFormatter();
  const {
    status,
    value: estimate,
    retryTask,
  } = useAsyncComputation(
    useCallback(
      () => estimateGridIntensity(zone.code, services),
      [services, zone],
    ),
  );
  const intensity = estimate?.intensity;

  useEffect(() => {
    if (intensity) {
      dispatch(
        settingsChanged({
          carbonGPerKwh: intensity.gPerKwh,
          carbonZone: intensity.zone,
        }),
      );
    }
  }, [dispatch, intensity]);

  if (status === 'running') {
    return (
      <PromptDialog
        icon="transmission-tower"
        title={zone.name}
        message="Looking up grid data…"
        onDismiss={onDismiss}
      >
        <ActivityIndicator aria-label="Looking up" color={colors.primary} />
        <ActionButton variant="tonal" label="Cancel" onPress={onDismiss} />
      </PromptDialog>
    );
  }
  if (intensity) {
    return (
      <PromptDialog
        icon="check"
        title={`${zone.name}: ${formatNumber(intensity.gPerKwh)} g/kWh`}
        message={`Saved as your grid carbon. It is the average for ${intensity.year}, from ${intensity.source}.`}
        onDismiss={onDone}
      >
        <ActionButton label="Done" onPress={onDone} />
      </PromptDialog>
    );
  }
  return (
    <PromptDialog
      {...FAILURES[estimate.status]}
      message="Your grid carbon value is unchanged."
      onDismiss={onDismiss}
    >
      <ButtonRow>
        <ActionButton variant="tonal" label="Close" onPress={onDismiss} />
        <ActionButton label="Try again" onPress={retryTask} />
      </ButtonRow>
    </PromptDialog>
  );
}
