import { Circle, Path } from '@shopify/react-native-skia';
import { useTheme } from 'react-native-paper';
import { projectRoute } from '../../trips/routeProjection';
import { splitRouteIntoLines } from '../../trips/routeSampler';
import { buildPolylinePath } from './chartGeometry';
import { ForegroundCanvas } from './ForegroundCanvas';

const STROKE_PROPS = {
  style: 'stroke',
  strokeWidth: 4,
  strokeCap: 'round',
  strokeJoin: 'round',
};

/** The route on an empty background. Stretches that recover energy are green. */
export function RoutePolyline({ route, width, height }) {
  const { colors } = useTheme();
  const points = projectRoute(route, { width, height, padding: 20 });
  const lines = splitRouteIntoLines(points);
  const start = points[0];
  const end = points[points.length - 1];

  function buildLinesPath(isRegenerating) {
    const matchingLines = lines.filter(
      line => line.isRegenerating === isRegenerating,
    );
    // The leading move keeps the path valid when no line matches.
    return `M0 0${matchingLines.map(line => buildPolylinePath(line.coordinates)).join('')}`;
  }

  return (
    <ForegroundCanvas width={width} height={height}>
      <Path
        {...STROKE_PROPS}
        path={buildLinesPath(false)}
        color={colors.chartLine}
      />
      <Path
        {...STROKE_PROPS}
        path={buildLinesPath(true)}
        color={colors.chartGreen}
      />
      <Circle cx={start.x} cy={start.y} r={7} color={colors.chartLine} />
      <Circle cx={start.x} cy={start.y} r={4} color={colors.surface} />
      <Circle cx={end.x} cy={end.y} r={8.5} color={colors.surface} />
      <Circle cx={end.x} cy={end.y} r={6} color={colors.primary} />
    </ForegroundCanvas>
  );
}
