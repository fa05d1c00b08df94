import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from './Button';
import { Screen } from './Screen';
import { EmptyState } from './States';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const navigation = use(NavigationContext);
  return (
    <Screen>
      <EmptyState
        icon="alert-outline"
        tone="error"
        title="This screen stopped working"
        message="Everything you saved is safe."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
        {navigation?.canGoBack() && <Button kind="secondary" label="Go back" onPress={navigation.goBack} />}
      </EmptyState>
    </Screen>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
