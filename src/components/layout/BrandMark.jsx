import Svg from 'react-native-svg';
import brandMark from '../../data/brandMark.json';
import { ArtworkShapes } from '../common/ArtworkShapes';

const VIEW_BOX = `${brandMark.origin} ${brandMark.origin} ${brandMark.size} ${brandMark.size}`;

export function BrandMark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      <ArtworkShapes shapes={brandMark.shapes} />
    </Svg>
  );
}
