import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {goBack, navigationRef} from '../../navigation/routes';
import {Button, EmptyState} from '../common';
import {SafeFrame} from './Screen';

function Crash({resetErrorBoundary}: FallbackProps) {
  return (
    <SafeFrame>
      <EmptyState
        icon="triangle-alert"
        title="This screen ran into a problem"
        detail="Your work on GitHub and your saved views are safe."
        action={{label: 'Try again', onPress: resetErrorBoundary}}>
        {navigationRef.isReady() && navigationRef.canGoBack() && (
          <Button
            label="Go back"
            variant="plain"
            onPress={goBack}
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
