import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Skia's Jest setup returns null from `useTypeface`. This loads the real font files. */
export function enableRealTypefaces() {
  const skia = jest.requireMock('@shopify/react-native-skia');
  const { Data, Typeface } = skia.Skia;
  const typefaces = new Map();

  skia.useTypeface = ({ testUri }) => {
    if (!typefaces.has(testUri)) {
      const bytes = readFileSync(
        path.join('assets/fonts', path.basename(testUri)),
      );
      typefaces.set(
        testUri,
        Typeface.MakeFreeTypeFaceFromData(Data.fromBytes(bytes)),
      );
    }
    return typefaces.get(testUri);
  };
}
