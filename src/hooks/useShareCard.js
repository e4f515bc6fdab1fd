import { loadData, Skia } from '@shopify/react-native-skia';
import { useCallback } from 'react';
import boldFont from '../../assets/fonts/Inter-Bold.ttf';
import regularFont from '../../assets/fonts/Inter-Regular.ttf';
import {
  buildShareCardContent,
  describeShareCard,
} from '../sharing/shareCardContent';
import { renderShareCardPng } from '../sharing/shareCardImage';
import { useAsyncTask } from './useAsyncTask';
import { useFormatter } from './useFormatter';

const MISSING_GLYPH_ID = 0;

function loadTypeface(font) {
  return loadData(font, data => Skia.Typeface.MakeFreeTypeFaceFromData(data));
}

/** The task that renders the card as `{ pngBase64, description }`. */
export function useShareCard(trip) {
  const formatter = useFormatter();

  return useAsyncTask(
    useCallback(async () => {
      const [regular, bold] = await Promise.all(
        [regularFont, boldFont].map(loadTypeface),
      );
      const canDrawText = text =>
        !bold.getGlyphIDs(text).includes(MISSING_GLYPH_ID);
      const content = buildShareCardContent(trip, formatter, canDrawText);
      return {
        pngBase64: renderShareCardPng(content, { regular, bold }),
        description: describeShareCard(content),
      };
    }, [formatter, trip]),
  );
}
