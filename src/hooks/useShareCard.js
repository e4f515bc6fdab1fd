import { useTypeface } from '@shopify/react-native-skia';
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

/** The task that renders `{ pngBase64, description }`. Its value is null until the fonts load. */
export function useShareCard(trip) {
  const formatter = useFormatter();
  const regular = useTypeface(regularFont);
  const bold = useTypeface(boldFont);

  return useAsyncTask(
    useCallback(() => {
      if (!regular || !bold) {
        return null;
      }
      const canDrawText = text =>
        !bold.getGlyphIDs(text).includes(MISSING_GLYPH_ID);
      const content = buildShareCardContent(trip, formatter, canDrawText);
      return {
        pngBase64: renderShareCardPng(content, { regular, bold }),
        description: describeShareCard(content),
      };
    }, [bold, formatter, regular, trip]),
  );
}
