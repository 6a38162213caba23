import { useMemo } from "react";

import { EmptyState } from "../../../components/EmptyState";
import type { Action } from "../../../components/types";
import { type BuiltInAnimationId, renderBuiltInAnimation } from "../../../core/matrix/animations";

interface AlertsEmptyStateProps {
  animationId: BuiltInAnimationId;
  title: string;
  message: string;
  action?: Action;
}

/** An `EmptyState` that is illustrated by a built-in animation. */
export function AlertsEmptyState({ animationId, ...stateProps }: AlertsEmptyStateProps) {
  const illustration = useMemo(() => renderBuiltInAnimation(animationId, 25), [animationId]);
  return <EmptyState illustration={illustration} {...stateProps} />;
}
