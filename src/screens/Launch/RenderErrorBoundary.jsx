import { Component } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { RecoveryScreen } from './RecoveryScreen';

/** Replaces the screens after a render error. The recorder lives outside React and continues. */
export class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your trips are safe, and a trip in progress is still being recorded."
      >
        <ActionButton
          variant="accent"
          label="Reopen Kilotrip"
          onPress={() => this.setState({ hasError: false })}
        />
      </RecoveryScreen>
    );
  }
}
