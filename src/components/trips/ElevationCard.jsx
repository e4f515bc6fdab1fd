import { useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { clamp } from '../../simulation/numeric';
import { LineChart } from '../charts/LineChart';
import { Adjustable } from '../common/Adjustable';
import { Card } from '../common/Card';
import { Figure, FigureRow } from '../common/Figure';
import { MessageCard } from '../common/MessageCard';
import { SpacedRow } from '../common/Row';
import { CardTitle } from '../common/SectionTitle';
import { Caption } from '../common/Typography';

const MIN_ALTITUDE_SPAN_M = 30;
const SCRUB_STEP = 0.1;

function SampleFigures({ sample }) {
  const formatter = useFormatter();
  return (
    <>
      <Caption>
        After {formatter.formatDistance(sample.distanceM).text}, at{' '}
        {formatter.formatLength(sample.altitudeM).text}
      </Caption>
      <FigureRow>
        <Figure
          label="Speed"
          quantity={formatter.formatSpeed(sample.speedMs)}
        />
        <Figure label="Power" quantity={formatter.formatPower(sample.powerW)} />
        <Figure
          label="Battery"
          quantity={formatter.formatPercent(sample.batteryLevelPct, 1)}
        />
      </FigureRow>
    </>
  );
}

export function ElevationCard({ trip, profile }) {
  const { units, formatDistance, formatLength, formatNumber } = useFormatter();
  const [scrubFraction, setScrubFraction] = useState(null);

  if (profile.length < 2) {
    return (
      <MessageCard
        icon="image-filter-hdr"
        title="No elevation profile"
        message="No altitude was recorded on the move, so the road counts as level."
      />
    );
  }

  const convertToPoint = sample => ({
    x: sample.distanceM,
    y: units.length.convertFromBase(sample.altitudeM),
  });
  const lastSample = profile[profile.length - 1];
  // The ends are padded, so that the axis spans the trip where altitude was missing.
  const paddedProfile = [
    { ...profile[0], distanceM: 0 },
    ...profile,
    { ...lastSample, distanceM: trip.distanceM },
  ];
  const scrubbedSample =
    scrubFraction !== null &&
    (profile.find(
      sample => sample.distanceM >= scrubFraction * trip.distanceM,
    ) ??
      lastSample);
  const gainText = formatLength(trip.elevGainM).text;
  const lossText = formatLength(trip.elevLossM).text;

  return (
    <Card>
      <SpacedRow>
        <CardTitle title="Elevation" />
        <Caption aria-hidden>
          ↑ {gainText} · ↓ {lossText}
        </Caption>
      </SpacedRow>
      <Adjustable
        label={`Elevation profile: ${gainText} climbed, ${lossText} descended`}
        valueText={formatDistance((scrubFraction ?? 0) * trip.distanceM).text}
        onStep={direction =>
          setScrubFraction(
            clamp((scrubFraction ?? 0) + direction * SCRUB_STEP, 0, 1),
          )
        }
      >
        <LineChart
          points={paddedProfile.map(convertToPoint)}
          marker={scrubbedSample && convertToPoint(scrubbedSample)}
          minYSpan={units.length.convertFromBase(MIN_ALTITUDE_SPAN_M)}
          formatYLabel={value => `${formatNumber(value)} ${units.length.label}`}
          xLabels={[
            { fraction: 0, label: '0' },
            { fraction: 0.5, label: formatDistance(trip.distanceM / 2).value },
            { fraction: 1, label: formatDistance(trip.distanceM).text },
          ]}
          onScrub={setScrubFraction}
        />
      </Adjustable>
      {scrubbedSample ? (
        <SampleFigures sample={scrubbedSample} />
      ) : (
        <Caption>Drag along it for speed, power and battery.</Caption>
      )}
    </Card>
  );
}
