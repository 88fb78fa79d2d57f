import { Component } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

/** A fault while drawing one screen would otherwise close the whole app. */
export class ScreenErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen variant={this.props.variant}>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="We couldn’t show this screen. Your orders and listings aren’t affected."
          action={{ title: 'Try again', onPress: () => this.setState({ failed: false }) }}
        />
      </Screen>
    );
  }
}
