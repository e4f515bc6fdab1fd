import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_RADIUS } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ActionButton } from './ActionButton';
import { Icon } from './Icon';
import { FlexColumn, Row } from './Row';
import { Typography } from './Typography';

/** `tone` is 'primary', 'warning' or 'error'; `action` is `{ label, onPress }`. */
export function NoticeBanner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
}) {
  const { colors } = useTheme();
  useAnnouncement(`${title} ${message}`);
  return (
    <Row
      style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} color={tone} />
      <FlexColumn accessible role="alert" aria-live="polite">
        <Typography variant="caption" color={tone} maxFontSizeMultiplier={1.4}>
          <Typography
            variant="captionStrong"
            color={tone}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Typography>{' '}
          {message}
        </Typography>
      </FlexColumn>
      {action && (
        <ActionButton
          isCompact
          variant="text"
          style={styles.action}
          {...action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: CARD_RADIUS,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  action: { margin: -8 },
});
