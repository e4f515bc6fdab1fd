import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../hooks/useFormatter';
import { Caption, Typography } from '../common/Typography';

export function BatteryGauge({ levelPct }) {
  const { colors } = useTheme();
  const levelText = useFormatter().formatPercent(levelPct).text;
  return (
    <View accessible role="img" aria-label={`Battery left: ${levelText}`}>
      <CircularProgress
        size={96}
        width={9}
        rotation={0}
        lineCap="round"
        fill={levelPct}
        tintColor={colors.accent}
        backgroundColor={colors.surfaceVariant}
      >
        {() => (
          <>
            <Typography variant="figure" maxFontSizeMultiplier={1}>
              {levelText}
            </Typography>
            <Caption maxFontSizeMultiplier={1}>left</Caption>
          </>
        )}
      </CircularProgress>
    </View>
  );
}
