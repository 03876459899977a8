import {Component} from 'react';
import {Screen} from '../screen';
import {StoreContext} from '../store_context';
import {ErrorView} from './status_view';

/** Saves pending text when rendering fails, reports the error and offers a restart. */
export class ErrorBoundary extends Component {
  static contextType = StoreContext;

  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.context.repository.flushBeforeExit();
    this.context.services.crashReporter.reportError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorView
          title="Something went wrong"
          message="Minuted has kept everything you wrote."
          onRetry={() => this.setState({hasError: false})}
        />
      </Screen>
    );
  }
}
