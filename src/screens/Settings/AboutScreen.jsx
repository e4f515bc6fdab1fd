import { version } from '../../../package.json';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/Icon';
import { FlexColumn, Row } from '../../components/common/Row';
import { CardTitle } from '../../components/common/SectionTitle';
import { Caption, Typography } from '../../components/common/Typography';
import { BrandMark } from '../../components/layout/BrandMark';
import { Screen } from '../../components/layout/Screen';
import { Hero, ScrollBody } from '../../components/layout/ScreenBody';
import { TopBar } from '../../components/layout/TopBar';

function TopicCard({ icon, title, children }) {
  return (
    <Card>
      <Row>
        <IconTile name={icon} />
        <FlexColumn>
          <CardTitle title={title} />
        </FlexColumn>
      </Row>
      <Typography color="onSurfaceVariant">{children}</Typography>
    </Card>
  );
}

export function AboutScreen() {
  const hero = (
    <Hero>
      <Row>
        <BrandMark size={64} />
        <FlexColumn>
          <Typography variant="title">Kilotrip</Typography>
          <Caption>Version {version}</Caption>
        </FlexColumn>
      </Row>
    </Hero>
  );

  return (
    <Screen hasHero topBar={<TopBar title="About" />}>
      <ScrollBody hero={hero}>
        <TopicCard icon="scale-balance" title="Every figure is an estimate">
          Against measured cars, energy is typically off by about 5% at a steady
          speed and 12% on a real trip. Short trips vary more, and range tends
          to read high. Tyres, payload and battery condition are not modelled.
        </TopicCard>
        <TopicCard icon="shield-check-outline" title="Safety">
          Start the trip before you set off. Put the phone in a mount or hand it
          to a passenger.
        </TopicCard>
        <TopicCard icon="lock-outline" title="Privacy">
          There is no account and no subscription. Your trips stay on this phone
          and out of cloud backups. When a map is shown, Google can see which
          area you are viewing.
        </TopicCard>
        <TopicCard icon="book-open-outline" title="Data credits">
          Vehicles: US EPA, European Environment Agency (CC BY 4.0), Open EV
          Data (CDLA-Permissive-2.0), EVKX, Evly and EV Database. Grid carbon:
          Ember, processed by Our World in Data (CC BY 4.0). Fuel CO₂: US EIA.
          Typeface: Inter (SIL Open Font License). Icons: Material Design Icons
          (Apache 2.0).
        </TopicCard>
      </ScrollBody>
    </Screen>
  );
}
