import {EmptyState} from '../common';

export function NoService() {
  return (
    <EmptyState
      icon="zap"
      title="Automation isn’t set up"
      detail="This build of Laneway has no automation service. Everything else works without one."
    />
  );
}
