import { Component } from 'react';

import Button from '../ui/Button';
import FailureScreen from './FailureScreen';

const SAFE_DATA_MESSAGE = 'Your routes, saved places and downloaded regions are safe.';
const RESET_MESSAGE =
  'If this keeps happening, reset your settings. That also clears a drawing you haven’t saved.';

/**
 * Catches a render error and remounts its children, after `onReset`, when the user asks. An error
 * that recurs may come from persisted state, so the screen then offers `onResetSettings` too.
 */
export default class ErrorBoundary extends Component {
  state = { hasError: false, hasRetried: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  resetBoundary = () => {
    this.props.onReset();
    this.setState({ hasError: false, hasRetried: true });
  };

  resetSettings = () => {
    this.props.onResetSettings();
    this.resetBoundary();
  };

  render() {
    const { hasError, hasRetried } = this.state;
    if (!hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message={hasRetried ? `${SAFE_DATA_MESSAGE} ${RESET_MESSAGE}` : SAFE_DATA_MESSAGE}
      >
        <Button label="Back to the map" onPress={this.resetBoundary} />
        {hasRetried && (
          <Button variant="secondary" label="Reset settings" onPress={this.resetSettings} />
        )}
      </FailureScreen>
    );
  }
}
