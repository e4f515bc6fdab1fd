import { useDispatch } from 'react-redux';
import { requestLocationAccess } from '../../store/slices/locationAccessSlice';
import { ActionButton } from '../common/ActionButton';
import { ButtonRow } from '../common/ButtonRow';
import { MessageCard } from '../common/MessageCard';

const EXPLANATIONS = {
  requestable: {
    title: 'Kilotrip needs your location',
    message:
      'Precise location gives your speed and the hills. Your trips stay on this phone.',
  },
  approximate: {
    title: 'Precise location is off',
    message:
      "Approximate location can't measure speed. Choose precise location to record a trip.",
  },
  blocked: {
    title: 'Location is off for Kilotrip',
    message:
      "In your phone's settings, switch location on and allow it for Kilotrip.",
  },
  switchedOff: {
    title: 'Location is switched off',
    message:
      "Switch location on in your phone's settings. Grant location takes you there.",
  },
};

export function GrantLocationButton({ variant }) {
  const dispatch = useDispatch();
  return (
    <ActionButton
      variant={variant}
      label="Grant location"
      onPress={() => dispatch(requestLocationAccess())}
    />
  );
}

/** Takes the place of Start while `access` is anything but 'granted'. */
export function LocationCard({ access }) {
  return (
    <MessageCard icon="crosshairs-gps" {...EXPLANATIONS[access]}>
      <ButtonRow>
        <GrantLocationButton variant="accent" />
        <ActionButton disabled variant="tonal" icon="play" label="Start" />
      </ButtonRow>
    </MessageCard>
  );
}
