import {useEffect, useState} from 'react';
import {ErrorView, LoadingView} from '../feedback/status_view';
import {useStore} from '../store_context';

const FAILURE_MESSAGE = 'Go online so Minuted can finish downloading';

/**
 * Returns a component that renders the one that `loadComponent` resolves to. Unlike `React.lazy`,
 * a failed download can be retried and leaves the rest of the screen working: a modal, which has
 * `onClose`, closes with a toast, and any other component shows an error in its place.
 */
export function createLazyComponent(loadComponent) {
  let Component = null;

  return function LazyComponent(props) {
    const {onClose} = props;
    const {toasts} = useStore();
    const [status, setStatus] = useState(Component ? 'loaded' : 'loading');

    useEffect(() => {
      if (status === 'loading') {
        loadComponent().then(
          loadedComponent => {
            Component = loadedComponent;
            setStatus('loaded');
          },
          () => setStatus('failed'),
        );
      }
    }, [status]);

    useEffect(() => {
      if (status === 'failed' && onClose) {
        toasts.showToast(FAILURE_MESSAGE);
        onClose();
      }
    }, [status, onClose, toasts]);

    if (status === 'loaded') {
      return <Component {...props} />;
    }
    if (onClose) {
      return null;
    }
    return status === 'failed' ? (
      <ErrorView title={FAILURE_MESSAGE} onRetry={() => setStatus('loading')} />
    ) : (
      <LoadingView />
    );
  };
}
