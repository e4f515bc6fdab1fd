import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { IconAction } from '../../components/common/IconAction';
import { FlexColumn, Row } from '../../components/common/Row';
import { Caption, Typography } from '../../components/common/Typography';
import { WeekChartCard } from '../../components/history/WeekChartCard';
import { WeekHighlights } from '../../components/history/WeekHighlights';
import { WeekTotalsCard } from '../../components/history/WeekTotalsCard';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScreenBody';
import { TopBar } from '../../components/layout/TopBar';
import { useTodayKey } from '../../hooks/useTodayKey';
import { selectTrips } from '../../store/slices/tripsSlice';
import { getTripDayKey } from '../../trips/tripTime';
import { getWeekStartKey, summarizeWeek } from '../../trips/weeklySummary';

const WEEK_TITLES = { 0: 'This week', '-1': 'Last week' };

function useWeek(trips, weekOffset) {
  const todayKey = useTodayKey();
  return useMemo(() => {
    const week = summarizeWeek(trips, getWeekStartKey(todayKey, weekOffset));
    return {
      ...week,
      title: WEEK_TITLES[weekOffset] ?? `Week ${week.isoWeek}`,
    };
  }, [todayKey, trips, weekOffset]);
}

function formatWeekDates({ days, isoWeek, isoWeekYear }) {
  const [monday, sunday] = [days[0], days[6]].map(({ dayKey }) =>
    dayjs(dayKey).format('D MMM'),
  );
  return `${monday} – ${sunday} · week ${isoWeek} of ${isoWeekYear}`;
}

export function WeeklySummaryScreen() {
  const trips = useSelector(selectTrips);
  const [weekOffset, setWeekOffset] = useState(0);
  const week = useWeek(trips, weekOffset);
  const previousWeek = useWeek(trips, weekOffset - 1);
  const hasEarlierTrips = trips.some(
    trip => getTripDayKey(trip) < week.days[0].dayKey,
  );

  return (
    <Screen topBar={<TopBar title="Weekly summary" />}>
      <ScrollBody>
        <Row gap={0}>
          <IconAction
            icon="chevron-left"
            label="Earlier week"
            disabled={!hasEarlierTrips}
            onPress={() => setWeekOffset(weekOffset - 1)}
          />
          <FlexColumn>
            <Typography role="heading" variant="bodyStrong" align="center">
              {week.title}
            </Typography>
            <Caption align="center">{formatWeekDates(week)}</Caption>
          </FlexColumn>
          <IconAction
            icon="chevron-right"
            label="Later week"
            disabled={weekOffset === 0}
            onPress={() => setWeekOffset(weekOffset + 1)}
          />
        </Row>
        <WeekChartCard week={week} previousWeek={previousWeek} />
        <WeekTotalsCard weeks={[week, previousWeek]} />
        <WeekHighlights week={week} />
      </ScrollBody>
    </Screen>
  );
}
