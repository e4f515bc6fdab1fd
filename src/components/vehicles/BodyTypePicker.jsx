import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { BODY_TYPES } from '../../config/bodyTypes';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Typography } from '../common/Typography';
import { VehicleArtwork } from './VehicleArtwork';

export function BodyTypePicker({ value, onChange }) {
  const { colors } = useTheme();
  return (
    <Row gap={8} role="radiogroup" aria-label="Body type">
      {Object.entries(BODY_TYPES).map(([bodyType, { label }]) => {
        const isSelected = bodyType === value;
        return (
          <Card
            key={bodyType}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(bodyType)}
            style={[
              styles.option,
              {
                backgroundColor: isSelected
                  ? colors.header
                  : colors.surfaceVariant,
                borderColor: isSelected
                  ? colors.primary
                  : colors.surfaceVariant,
              },
            ]}
          >
            <View aria-hidden>
              <VehicleArtwork bodyType={bodyType} width={64} />
            </View>
            <Typography
              variant="captionStrong"
              color={isSelected ? 'onHeader' : 'onSurface'}
              align="center"
              maxFontSizeMultiplier={1.5}
            >
              {label}
            </Typography>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    borderWidth: 2,
    paddingHorizontal: 4,
    paddingVertical: 9,
    gap: 4,
  },
});
