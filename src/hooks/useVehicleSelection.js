import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../components/common/Toast';
import { settingsChanged } from '../store/slices/settingsSlice';
import { useServices } from './useRuntime';

/** Returns `selectVehicle(vehicle, note)`, which confirms the choice with a toast. */
export function useVehicleSelection() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { haptics } = useServices();

  return useCallback(
    (vehicle, note = '') => {
      dispatch(settingsChanged({ selectedVehicleId: vehicle.id }));
      haptics.triggerFeedback('selection');
      showToast({
        message: `${vehicle.name} selected for your next drive. ${note}`.trim(),
      });
    },
    [dispatch, haptics, showToast],
  );
}
