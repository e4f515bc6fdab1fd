import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SCREEN_PADDING } from '../../config/theme';
import { IconAction } from '../common/IconAction';
import { FlexColumn, Row, SpacedRow } from '../common/Row';
import { Caption, Typography } from '../common/Typography';
import { BrandMark } from './BrandMark';

/** The bar of a pushed screen. `children` are its actions. */
export function TopBar({
  title,
  subtitle,
  titleVariant = 'barTitle',
  backIcon = 'arrow-left',
  backLabel = 'Back',
  children,
}) {
  const navigation = useNavigation();
  return (
    <Row gap={0} style={[styles.bar, styles.pushedBar]}>
      <IconAction
        icon={backIcon}
        label={backLabel}
        onPress={navigation.goBack}
      />
      <FlexColumn>
        {title && (
          <Typography
            role="heading"
            variant={titleVariant}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
          >
            {title}
          </Typography>
        )}
        {subtitle && (
          <Caption numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Caption>
        )}
      </FlexColumn>
      {children}
    </Row>
  );
}

/** The bar of a tab's first screen. */
export function TitleBar({ title, children }) {
  return (
    <SpacedRow style={[styles.bar, styles.titleBar]}>
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      {children}
    </SpacedRow>
  );
}

export function BrandBar({ children }) {
  return (
    <Row gap={8} style={styles.bar}>
      <BrandMark size={28} />
      <FlexColumn>
        <Typography variant="barTitle" maxFontSizeMultiplier={1}>
          Kilotrip
        </Typography>
      </FlexColumn>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: SCREEN_PADDING },
  titleBar: { alignContent: 'center' },
  pushedBar: { paddingHorizontal: 8 },
});
