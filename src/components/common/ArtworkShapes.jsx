import { Path } from 'react-native-svg';

/** The SVG paths of a drawing in src/data. `bodyFill` paints a vehicle's body panel. */
export function ArtworkShapes({ shapes, bodyFill }) {
  return shapes.map(
    ({ path, isBodyPanel, fill = 'none', stroke, strokeWidth }) => (
      <Path
        key={path}
        d={path}
        fill={isBodyPanel ? bodyFill : fill}
        stroke={stroke}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
    ),
  );
}
