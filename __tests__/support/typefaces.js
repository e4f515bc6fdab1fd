import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Skia cannot resolve an asset under Jest. This reads the real font files. */
export function enableRealTypefaces() {
  const skia = jest.requireMock('@shopify/react-native-skia');
  skia.loadData = async ({ testUri }, createTypeface) => {
    const bytes = readFileSync(
      path.join('assets/fonts', path.basename(testUri)),
    );
    return createTypeface(skia.Skia.Data.fromBytes(bytes));
  };
}
