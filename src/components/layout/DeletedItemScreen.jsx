import { useNavigation } from '@react-navigation/native';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { Screen } from './Screen';
import { ScrollBody } from './ScreenBody';
import { TopBar } from './TopBar';

/** Replaces a screen whose trip or vehicle was deleted from another tab. */
export function DeletedItemScreen({ title }) {
  const navigation = useNavigation();
  return (
    <Screen topBar={<TopBar />}>
      <ScrollBody>
        <EmptyState
          icon="trash-can-outline"
          title={title}
          message="It is no longer on this phone."
        >
          <ActionButton label="Go back" onPress={navigation.popToTop} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
