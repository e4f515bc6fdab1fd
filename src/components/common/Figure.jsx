import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Caption, Typography } from './Typography';
import { createPlainQuantity } from '../../utils/formatter';

/** A quantity from the formatter: tabular numerals with a smaller, muted unit. */
export function QuantityText({ quantity, variant = 'figure', ...textProps }) {
  return (
    <Typography variant={variant} style={styles.numerals} {...textProps}>
      {quantity.value}
      <Typography
        variant={variant === 'hero' ? 'lead' : 'unit'}
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.5}
      >
        {quantity.text.slice(quantity.value.length)}
      </Typography>
    </Typography>
  );
}

/** A `quantity`, or a plain `value` text, above its label. */
export function Figure({ quantity, value, label, variant, color, align }) {
  const shownQuantity = quantity ?? createPlainQuantity(value);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${shownQuantity.text}`}
    >
      <QuantityText
        quantity={shownQuantity}
        variant={variant}
        color={color}
        align={align}
      />
      <Caption align={align}>{label}</Caption>
    </View>
  );
}

/** Figures in equal columns. A long figure widens its column or wraps the row. */
export function FigureRow({ columnCount = 3, isDivided = false, children }) {
  const { colors } = useTheme();
  const dividerStyle = [styles.divided, { borderColor: colors.outlineVariant }];
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((figure, index) => (
        <View
          key={figure.key}
          style={[
            { minWidth: `${90 / columnCount}%` },
            isDivided && styles.centeredCell,
            isDivided && index > 0 && dividerStyle,
          ]}
        >
          {figure}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  numerals: { fontVariant: ['tabular-nums'] },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 8,
    columnGap: 4,
  },

  centeredCell: { flexGrow: 1 },
  divided: { borderLeftWidth: 1 },
});
