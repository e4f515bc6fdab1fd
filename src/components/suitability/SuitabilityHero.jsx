import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { countFittingVehicles } from '../../simulation/suitability';
import { QuantityText } from '../common/Figure';
import { LevelBar } from '../common/LevelBar';
import { Typography } from '../common/Typography';
import { Hero } from '../layout/ScreenBody';

const WEATHER_PHRASES = {
  asDriven: '',
  winter: ' in winter',
  mild: ' in mild weather',
  summer: ' in summer',
};

export function ReplayProgressHero({ progress }) {
  const { formatPercent } = useFormatter();
  return (
    <Hero style={styles.hero}>
      <QuantityText variant="hero" quantity={formatPercent(progress * 100)} />
      <Typography style={styles.progressText}>
        Replaying your trips in every vehicle…
      </Typography>
      <LevelBar label="Replay progress" percent={progress * 100} />
    </Hero>
  );
}

export function SuitabilityHero({ result }) {
  const { formatNumber, formatPercent } = useFormatter();
  const fittingCount = countFittingVehicles(result.assessments);
  const countText = formatNumber(fittingCount);
  const daysText =
    result.dayCount === 1
      ? 'your one driving day'
      : `all ${formatNumber(result.dayCount)} of your driving days`;
  const chargeText =
    result.batteryStartPct < 100
      ? ` to ${formatPercent(result.batteryStartPct).text}`
      : '';

  return (
    <Hero style={styles.hero}>
      <QuantityText
        variant="hero"
        quantity={{
          value: countText,
          text: `${countText} of ${result.assessments.length} vehicles`,
        }}
      />
      <Typography>
        {fittingCount === 1 ? 'covers' : 'cover'} {daysText}
        {WEATHER_PHRASES[result.weather]} on an overnight charge{chargeText},
        with {formatPercent(result.reservePct).text} to spare.
      </Typography>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2 },
  progressText: { marginBottom: 13 },
});
