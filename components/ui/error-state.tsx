import type { ReactNode } from "react";
import { getErrorMessage, isApiError } from "@/lib/api/api-error";
import { EmptyState } from "./empty-state";

interface ErrorStateProps {
  error: unknown;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function ErrorState({ error, isRetrying, onRetry }: ErrorStateProps): ReactNode {
  const isOffline = isApiError(error, "network_error");
  return (
    <EmptyState
      shape="list"
      icon={isOffline ? "cloud-off" : "priority-high"}
      isWarning
      title={isOffline ? "No connection" : "This didn’t load"}
      message={getErrorMessage(error)}
      action={{ label: "Retry", icon: "refresh", variant: "secondary", isPending: isRetrying, onPress: onRetry }}
    />
  );
}
