import { RowGroup, RowInset } from '../common/ListRow';
import { SectionTitle } from '../common/SectionTitle';
import { SegmentedControl } from '../common/SegmentedControl';
import { Typography } from '../common/Typography';

const UNIT_OPTIONS = { metric: 'Metric', us: 'US' };
const THEME_OPTIONS = { light: 'Light', dark: 'Dark', system: 'System' };

export function DisplaySection({ settings, onChange }) {
  return (
    <>
      <SectionTitle title="Display" />
      <RowGroup>
        <RowInset>
          <Typography variant="bodyStrong">Units</Typography>
          <SegmentedControl
            label="Units"
            options={UNIT_OPTIONS}
            value={settings.units}
            onChange={units => onChange({ units })}
          />
        </RowInset>
        <RowInset>
          <Typography variant="bodyStrong">Theme</Typography>
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={theme => onChange({ theme })}
          />
        </RowInset>
      </RowGroup>
    </>
  );
}
