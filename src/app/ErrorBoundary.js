import { Component } from 'react';

import FailureScreen from './FailureScreen';

/** Catches a render error and remounts its children, after `onReset`, when the user asks. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  resetBoundary = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your routes, saved places and downloaded regions are safe."
        actionLabel="Back to the map"
        onAction={this.resetBoundary}
      />
    );
  }
}
