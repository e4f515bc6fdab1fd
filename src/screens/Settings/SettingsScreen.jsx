import { useDispatch, useSelector } from 'react-redux';
import { NoticeBanner } from '../../components/common/NoticeBanner';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScreenBody';
import { TitleBar } from '../../components/layout/TopBar';
import { AppSection } from '../../components/settings/AppSection';
import { ClimateSection } from '../../components/settings/ClimateSection';
import { DisplaySection } from '../../components/settings/DisplaySection';
import { ElectricitySection } from '../../components/settings/ElectricitySection';
import { selectHasLiveTrip } from '../../store/slices/liveTripSlice';
import {
  selectSettings,
  settingsChanged,
} from '../../store/slices/settingsSlice';

/** A new `scrollResetKey` param returns to the climate section at the top. */
export function SettingsScreen({ route }) {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const hasLiveTrip = useSelector(selectHasLiveTrip);
  const changeSettings = changes => dispatch(settingsChanged(changes));

  return (
    <Screen hasTabBar topBar={<TitleBar title="Settings" />}>
      <ScrollBody key={route.params?.scrollResetKey}>
        {hasLiveTrip && (
          <NoticeBanner
            tone="primary"
            icon="information-outline"
            title="A trip is in progress."
            message="Climate and battery changes apply to the next trip."
          />
        )}
        <ClimateSection settings={settings} onChange={changeSettings} />
        <ElectricitySection settings={settings} onChange={changeSettings} />
        <DisplaySection settings={settings} onChange={changeSettings} />
        <AppSection />
      </ScrollBody>
    </Screen>
  );
}
