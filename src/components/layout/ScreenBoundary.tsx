import {useContext, type PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {Button, EmptyState} from '../common';
import {RouterContext} from './router';
import {SafeFrame} from './Screen';

function Crash({resetErrorBoundary}: FallbackProps) {
  // The outermost boundary lies outside the navigators.
  const router = useContext(RouterContext);
  return (
    <SafeFrame>
      <EmptyState
        icon="triangle-alert"
        title="This screen ran into a problem"
        detail="Your work on GitHub and your saved views are safe."
        action={{label: 'Try again', onPress: resetErrorBoundary}}>
        {router?.canGoBack() && (
          <Button
            label="Go back"
            variant="plain"
            onPress={router.goBack}
            className="mt-2"
          />
        )}
      </EmptyState>
    </SafeFrame>
  );
}

export function ScreenBoundary({children}: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={Crash}>{children}</ErrorBoundary>;
}
