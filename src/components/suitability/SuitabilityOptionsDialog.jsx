import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormatter } from '../../hooks/useFormatter';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';
import { ActionButton } from '../common/ActionButton';
import { PromptDialog } from '../common/PromptDialog';
import { SpacedRow } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { Caption, Typography } from '../common/Typography';
import { ValueSlider } from '../common/ValueSlider';
import { PERIOD_LABELS } from './suitabilityLabels';

const MAX_RESERVE_PCT = 40;

export function SuitabilityOptionsDialog({
  period,
  onPeriodChange,
  onDismiss,
}) {
  const dispatch = useDispatch();
  const { formatPercent } = useFormatter();
  const { reservePct, batteryStartPct } = useSelector(selectSettings);
  const reserveText = formatPercent(reservePct).text;

  return (
    <PromptDialog title="Period and reserve" onDismiss={onDismiss}>
      <SegmentedControl
        label="Period"
        options={PERIOD_LABELS}
        value={period}
        onChange={onPeriodChange}
      />
      <View>
        <SpacedRow>
          <Typography variant="bodyStrong">Battery reserve</Typography>
          <Typography variant="bodyStrong">{reserveText}</Typography>
        </SpacedRow>
        <ValueSlider
          label="Battery reserve"
          valueText={reserveText}
          min={0}
          max={MAX_RESERVE_PCT}
          value={reservePct}
          onChange={value => dispatch(settingsChanged({ reservePct: value }))}
        />
        <Caption>
          Each day starts at {formatPercent(batteryStartPct).text}, your start
          level in Settings. A day that dips into the reserve counts as tight.
        </Caption>
      </View>
      <ActionButton label="Done" onPress={onDismiss} />
    </PromptDialog>
  );
}
