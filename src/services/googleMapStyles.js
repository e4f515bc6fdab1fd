import { DARK_COLORS, LIGHT_COLORS } from '../config/palette';

const HIDDEN = [{ visibility: 'off' }];

/** A muted base map in the app's palette, so that the route stands out. */
function createMapStyle({ land, road, water, label }) {
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { featureType: 'poi', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{ color: road }],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: water }],
    },
  ];
}

export const LIGHT_MAP_STYLE = createMapStyle({
  land: LIGHT_COLORS.surface,
  road: LIGHT_COLORS.background,
  water: LIGHT_COLORS.outlineVariant,
  label: LIGHT_COLORS.onSurfaceVariant,
});

export const DARK_MAP_STYLE = createMapStyle({
  land: DARK_COLORS.surface,
  road: DARK_COLORS.outlineVariant,
  water: DARK_COLORS.background,
  label: DARK_COLORS.onSurfaceVariant,
});
