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
import {
  findAdjacentWeekKeys,
  getWeekStartKey,
  summarizeWeek,
} from '../../trips/weeklySummary';

function useWeek(trips, weekStartKey, todayKey) {
  return useMemo(() => {
    const week = summarizeWeek(trips, weekStartKey);
    const titles = {
      [getWeekStartKey(todayKey)]: 'This week',
      [getWeekStartKey(todayKey, -1)]: 'Last week',
    };
    return { ...week, title: titles[weekStartKey] ?? `Week ${week.isoWeek}` };
  }, [todayKey, trips, weekStartKey]);
}

function formatWeekDates({ days, isoWeek, isoWeekYear }) {
  const [monday, sunday] = [days[0], days[6]].map(({ dayKey }) =>
    dayjs(dayKey).format('D MMM'),
  );
  return `${monday} – ${sunday} · week ${isoWeek} of ${isoWeekYear}`;
}

export function WeeklySummaryScreen() {
  const trips = useSelector(selectTrips);
  const todayKey = useTodayKey();
  const [weekStartKey, setWeekStartKey] = useState(getWeekStartKey(todayKey));
  const week = useWeek(trips, weekStartKey, todayKey);
  const previousWeek = useWeek(
    trips,
    getWeekStartKey(weekStartKey, -1),
    todayKey,
  );
  const { earlierKey, laterKey } = findAdjacentWeekKeys(
    trips,
    weekStartKey,
    todayKey,
  );

  return (
    <Screen topBar={<TopBar title="Weekly summary" />}>
      <ScrollBody>
        <Row gap={0}>
          <IconAction
            icon="chevron-left"
            label="Earlier week"
            disabled={!earlierKey}
            onPress={() => setWeekStartKey(earlierKey)}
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
            disabled={!laterKey}
            onPress={() => setWeekStartKey(laterKey)}
          />
        </Row>
        <WeekChartCard week={week} previousWeek={previousWeek} />
        <WeekTotalsCard weeks={[week, previousWeek]} />
        <WeekHighlights week={week} />
      </ScrollBody>
    </Screen>
  );
}
