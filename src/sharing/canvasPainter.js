import {
  PaintStyle,
  Skia,
  StrokeCap,
  TileMode,
} from '@shopify/react-native-skia';
import { sumValues } from '../simulation/numeric';

const MIN_TEXT_SCALE = 0.65;

function createPaint(color, strokeWidth) {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
  }
  return paint;
}

function createGradientPaint(stops, { y, height }) {
  const paint = createPaint(stops[0].color);
  paint.setShader(
    Skia.Shader.MakeLinearGradient(
      { x: 0, y },
      { x: 0, y: y + height },
      stops.map(stop => Skia.Color(stop.color)),
      stops.map(stop => stop.offset),
      TileMode.Clamp,
    ),
  );
  return paint;
}

function measureWidth(font, text) {
  return sumValues(font.getGlyphWidths(font.getGlyphIDs(text)), width => width);
}

/** Shrinks the font, then cuts the text with an ellipsis, until it fits `maxWidth`. */
function fitText(text, { typeface, size, maxWidth }) {
  const fullWidth = measureWidth(Skia.Font(typeface, size), text);
  const scale = Math.max(Math.min(maxWidth / fullWidth, 1), MIN_TEXT_SCALE);
  const font = Skia.Font(
    typeface,
    scale < 1 ? Math.floor(size * scale) - 1 : size,
  );
  const characters = [...text];
  let fittedText = text;
  while (characters.length > 0 && measureWidth(font, fittedText) > maxWidth) {
    characters.pop();
    fittedText = `${characters.join('').trimEnd()}…`;
  }
  return { font, fittedText };
}

/** The drawing operations of the share card on a Skia `canvas`. */
export function createCanvasPainter(canvas) {
  /** `y` is the baseline. Returns the drawn width. */
  function drawText(
    text,
    {
      x,
      y,
      color,
      typeface,
      size,
      maxWidth = Infinity,
      isRightAligned = false,
    },
  ) {
    const { font, fittedText } = fitText(text, { typeface, size, maxWidth });
    const width = measureWidth(font, fittedText);
    canvas.drawText(
      fittedText,
      isRightAligned ? x - width : x,
      y,
      createPaint(color),
      font,
    );
    return width;
  }

  function drawCircle({ x, y, radius, color }) {
    canvas.drawCircle(x, y, radius, createPaint(color));
  }

  function drawPanel({ x, y, width, height, radius, color, outlineColor }) {
    const panel = Skia.RRectXY(
      Skia.XYWHRect(x, y, width, height),
      radius,
      radius,
    );
    canvas.drawRRect(panel, createPaint(color));
    canvas.drawRRect(panel, createPaint(outlineColor, 3));
  }

  /** Draws the `shapes` of an artwork in src/data. */
  function drawArtwork(shapes, { x, y, scale, bodyGradient }) {
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(scale, scale);
    shapes.forEach(shape => {
      const path = Skia.Path.MakeFromSVGString(shape.path);
      if (shape.isBodyPanel) {
        canvas.drawPath(
          path,
          createGradientPaint(bodyGradient, path.getBounds()),
        );
      }
      if (shape.fill) {
        canvas.drawPath(path, createPaint(shape.fill));
      }
      if (shape.stroke) {
        canvas.drawPath(path, createPaint(shape.stroke, shape.strokeWidth));
      }
    });
    canvas.restore();
  }

  return { drawText, drawCircle, drawPanel, drawArtwork };
}
