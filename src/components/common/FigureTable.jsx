import { StyleSheet, View } from 'react-native';
import { QuantityText } from './Figure';
import { FlexColumn, Row } from './Row';
import { Caption, Typography } from './Typography';

/** `rows` are `{ label, cells }`. Each cell is a list of quantities, shown one a line. */
export function FigureTable({ columnTitles, rows }) {
  function describeRow({ label, cells }) {
    const cellTexts = cells.map(
      (cell, index) =>
        `${columnTitles[index]} ${cell.map(({ text }) => text).join(' and ')}`,
    );
    return `${label}: ${cellTexts.join('; ')}`;
  }

  return (
    <View style={styles.table}>
      <Row gap={4} aria-hidden>
        <View style={styles.labelCell} />
        {columnTitles.map(title => (
          <FlexColumn key={title}>
            <Caption align="right">{title}</Caption>
          </FlexColumn>
        ))}
      </Row>
      {rows.map(row => (
        <Row
          key={row.label}
          gap={4}
          accessible
          role="group"
          aria-label={describeRow(row)}
        >
          <Typography maxFontSizeMultiplier={1.4} style={styles.labelCell}>
            {row.label}
          </Typography>
          {row.cells.map((cell, index) => (
            <FlexColumn key={columnTitles[index]}>
              {cell.map(quantity => (
                <QuantityText
                  key={quantity.text}
                  quantity={quantity}
                  variant="button"
                  maxFontSizeMultiplier={1.4}
                  align="right"
                />
              ))}
            </FlexColumn>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 10 },
  labelCell: { width: '32%' },
});
