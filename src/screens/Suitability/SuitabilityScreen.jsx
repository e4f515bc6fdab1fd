import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { PillButton } from '../../components/common/PillButton';
import { Skeleton } from '../../components/common/Skeleton';
import { FlexColumn, Row } from '../../components/common/Row';
import { IconAction } from '../../components/common/IconAction';
import { Caption } from '../../components/common/Typography';
import { Screen } from '../../components/layout/Screen';
import { ListBody } from '../../components/layout/ScreenBody';
import { TopBar } from '../../components/layout/TopBar';
import { CurrentCarRow } from '../../components/suitability/CurrentCarRow';
import { NoDrivingDays } from '../../components/suitability/NoDrivingDays';
import { useReplayCache } from '../../components/suitability/ReplayCache';
import {
  ReplayProgressHero,
  SuitabilityHero,
} from '../../components/suitability/SuitabilityHero';
import { SuitabilityNotices } from '../../components/suitability/SuitabilityNotices';
import { SuitabilityOptionsDialog } from '../../components/suitability/SuitabilityOptionsDialog';
import { SuitabilityRow } from '../../components/suitability/SuitabilityRow';
import {
  describeWeather,
  PERIOD_LABELS,
} from '../../components/suitability/suitabilityLabels';
import { WeatherControl } from '../../components/trips/WeatherControl';
import { useFormatter } from '../../hooks/useFormatter';
import { useSuitability } from '../../hooks/useSuitability';
import { useTodayKey } from '../../hooks/useTodayKey';
import { CLIMATE_PRESETS } from '../../simulation/climateLoad';
import { selectTrips } from '../../store/slices/tripsSlice';
import { findShortestPeriodWithTrips } from '../../trips/drivingDays';

export function SuitabilityScreen({ navigation }) {
  const formatter = useFormatter();
  const trips = useSelector(selectTrips);
  const todayKey = useTodayKey();
  const replayCache = useReplayCache();
  const [period, setPeriod] = useState(() =>
    findShortestPeriodWithTrips(trips, todayKey),
  );
  const [weather, setWeather] = useState('asDriven');
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const openOptions = () => setAreOptionsOpen(true);
  const { result, progress, retryTask } = useSuitability({ period, weather });
  const isEmpty = result?.dayCount === 0;

  useEffect(() => () => replayCache.clear(), [replayCache]);

  const renderRow = useCallback(
    assessment => (
      <SuitabilityRow
        assessment={assessment}
        onPress={() =>
          navigation.navigate('VehicleSuitability', {
            vehicleId: assessment.vehicle.id,
            period,
            weather,
          })
        }
      />
    ),
    [navigation, period, weather],
  );

  return (
    <Screen
      hasHero={!isEmpty}
      topBar={
        <TopBar title="Which EV fits?">
          <IconAction
            icon="tune-variant"
            label="Period and reserve"
            onPress={openOptions}
          />
        </TopBar>
      }
    >
      {isEmpty ? (
        <NoDrivingDays
          hasUnreadableTrips={result.unreadableTripCount > 0}
          onChangePeriod={openOptions}
          onRetry={retryTask}
        />
      ) : (
        <ListBody
          hero={
            result ? (
              <SuitabilityHero result={result} />
            ) : (
              <ReplayProgressHero progress={progress} />
            )
          }
          data={result?.assessments}
          renderRow={renderRow}
        >
          <WeatherControl value={weather} onChange={setWeather} />
          <Row style={styles.basis}>
            <FlexColumn>
              <Caption>
                {describeWeather(CLIMATE_PRESETS[weather], formatter)}
              </Caption>
            </FlexColumn>
            <PillButton
              label={PERIOD_LABELS[period]}
              trailingIcon="chevron-down"
              onPress={openOptions}
            />
          </Row>
          {result && <SuitabilityNotices result={result} />}
          <CurrentCarRow />
          {!result && (
            <Skeleton label="Ranking vehicles" height={112} count={3} />
          )}
        </ListBody>
      )}
      {areOptionsOpen && (
        <SuitabilityOptionsDialog
          period={period}
          onPeriodChange={setPeriod}
          onDismiss={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ basis: { marginVertical: -8 } });
