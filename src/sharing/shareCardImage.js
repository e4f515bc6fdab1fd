import { Skia } from '@shopify/react-native-skia';
import { BRAND_COLORS, LIGHT_COLORS } from '../config/palette';
import brandMark from '../data/brandMark.json';
import vehicleArtwork from '../data/vehicleArtwork.json';
import { createCanvasPainter } from './canvasPainter';

export const CARD_WIDTH = 1080;
export const CARD_HEIGHT = 1350;
const MARGIN = 72;
const CONTENT_WIDTH = CARD_WIDTH - 2 * MARGIN;
const FIGURE_WIDTH = 292;

function drawHeading(painter, content, { strong, muted }) {
  painter.drawCircle({
    x: 930,
    y: 20,
    radius: 350,
    color: BRAND_COLORS.headerCircle,
  });
  painter.drawCircle({
    x: 60,
    y: 1390,
    radius: 250,
    color: BRAND_COLORS.headerCircle,
  });
  painter.drawArtwork(brandMark.shapes, { x: 42, y: 40, scale: 1.3 });
  painter.drawText('Kilotrip', { ...strong, x: 176, y: 132, size: 58 });
  painter.drawText(content.date, {
    ...muted,
    x: CARD_WIDTH - MARGIN,
    y: 126,
    size: 38,
    isRightAligned: true,
  });
  painter.drawText(content.intro, { ...muted, y: 256, size: 46 });
  painter.drawText(content.vehicleName, { ...strong, y: 350, size: 84 });
}

function drawFigures(painter, content, { strong, muted }) {
  const energyWidth = painter.drawText(content.energyValue, {
    ...strong,
    color: BRAND_COLORS.accent,
    y: 910,
    size: 176,
  });
  painter.drawText(content.energyUnit, {
    ...muted,
    x: MARGIN + energyWidth + 18,
    y: 910,
    size: 60,
    maxWidth: CONTENT_WIDTH - energyWidth - 18,
  });
  painter.drawPanel({
    x: MARGIN,
    y: 962,
    width: CONTENT_WIDTH,
    height: 228,
    radius: 56,
    color: BRAND_COLORS.headerSurface,
    outlineColor: BRAND_COLORS.headerOutline,
  });
  content.figures.forEach(({ label, value }, index) => {
    const column = {
      x: MARGIN + 48 + index * FIGURE_WIDTH,
      maxWidth: FIGURE_WIDTH - 32,
    };
    painter.drawText(value, { ...strong, ...column, y: 1072, size: 66 });
    painter.drawText(label, { ...muted, ...column, y: 1132, size: 36 });
  });
  painter.drawText(content.footnote, { ...muted, y: 1274, size: 36 });
}

/** Draws `content` with `typefaces` `{ regular, bold }` and returns a base64 PNG. */
export function renderShareCardPng(content, typefaces) {
  const surface = Skia.Surface.Make(CARD_WIDTH, CARD_HEIGHT);
  if (!surface) {
    throw new Error(
      `Skia could not allocate a ${CARD_WIDTH} x ${CARD_HEIGHT} surface`,
    );
  }
  const canvas = surface.getCanvas();
  const painter = createCanvasPainter(canvas);
  const textColumn = { x: MARGIN, maxWidth: CONTENT_WIDTH };
  const textStyles = {
    strong: {
      ...textColumn,
      typeface: typefaces.bold,
      color: BRAND_COLORS.onHeader,
    },
    muted: {
      ...textColumn,
      typeface: typefaces.regular,
      color: BRAND_COLORS.onHeaderVariant,
    },
  };

  canvas.clear(Skia.Color(LIGHT_COLORS.header));
  drawHeading(painter, content, textStyles);
  painter.drawArtwork(vehicleArtwork.shapes[content.bodyType], {
    x: 124,
    y: 400,
    scale: 2.6,
    bodyGradient: vehicleArtwork.bodyGradient,
  });
  drawFigures(painter, content, textStyles);

  const image = surface.makeImageSnapshot();
  const pngBase64 = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return pngBase64;
}
