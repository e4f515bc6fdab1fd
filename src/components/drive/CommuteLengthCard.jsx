import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../hooks/useFormatter';
import { formatTimeSpan } from '../../utils/timeText';
import { LineChart } from '../charts/LineChart';
import { Card } from '../common/Card';
import { QuantityText } from '../common/Figure';
import { IconAction } from '../common/IconAction';
import { FlexColumn, Row, SpacedRow } from '../common/Row';
import { Tag } from '../common/Tag';
import { Caption } from '../common/Typography';
import { ValueSlider } from '../common/ValueSlider';

const CHART_POINT_COUNT = 240;

const SpeedChart = memo(function CommuteSpeedChart({
  commute: { steps, highwayStartIndex, hillStartIndex },
}) {
  const { units, formatNumber } = useFormatter();
  const points = Array.from({ length: CHART_POINT_COUNT + 1 }, (_, x) => {
    const step =
      steps[Math.round((x / CHART_POINT_COUNT) * (steps.length - 1))];
    return { x, y: units.speed.convertFromBase(step.speedMs) };
  });
  const highwayStart = highwayStartIndex / steps.length;
  const hillStart = hillStartIndex / steps.length;

  return (
    <>
      <SpacedRow>
        <Caption>Speed in {units.speed.label}</Caption>
        <Tag label={formatTimeSpan(steps.length)} />
      </SpacedRow>
      <LineChart
        description="Speed over the commute: stop-and-go city streets, then highway, then a hill road"
        points={points}
        height={72}
        minYSpan={1}
        formatYLabel={formatNumber}
        dividerFractions={[highwayStart, hillStart]}
        xLabels={[
          { label: 'City', fraction: highwayStart / 2 },
          { label: 'Highway', fraction: (highwayStart + hillStart) / 2 },
          { label: 'Hill', fraction: (hillStart + 1) / 2 },
        ]}
      />
    </>
  );
});

/** `length` and its limits are in the user's distance unit. */
export function CommuteLengthCard({
  commute,
  length,
  minLength,
  maxLength,
  onChange,
}) {
  const { units, formatRange } = useFormatter();
  const stepButtonStyle = { backgroundColor: useTheme().colors.surfaceVariant };
  const quantity = formatRange(units.distance.convertToBase(length));

  return (
    <Card style={styles.card}>
      <Row gap={8}>
        <FlexColumn>
          <QuantityText variant="headline" quantity={quantity} />
          <Caption>Match it to your own drive</Caption>
        </FlexColumn>
        <IconAction
          icon="minus"
          label="Shorter"
          disabled={length <= minLength}
          onPress={() => onChange(length - 1)}
          style={stepButtonStyle}
        />
        <IconAction
          icon="plus"
          label="Longer"
          disabled={length >= maxLength}
          onPress={() => onChange(length + 1)}
          style={stepButtonStyle}
        />
      </Row>
      <Row gap={8}>
        <Caption>{minLength}</Caption>
        <FlexColumn>
          <ValueSlider
            label="Commute length"
            valueText={quantity.text}
            min={minLength}
            max={maxLength}
            value={length}
            onChange={onChange}
          />
        </FlexColumn>
        <Caption>
          {maxLength} {quantity.unit}
        </Caption>
      </Row>
      <SpeedChart commute={commute} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 } });
