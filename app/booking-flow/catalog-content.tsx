import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { QueryContent, type QueryState } from "@/components/query-content";
import { EmptyState } from "@/components/ui/empty-state";
import { isApiError } from "@/lib/api/api-error";
import type { BusinessCatalog } from "@/shared/schemas/business";

interface CatalogContentProps {
  query: QueryState<BusinessCatalog>;
  skeleton: ReactNode;
  children: (catalog: BusinessCatalog) => ReactNode;
}

/** `QueryContent` for a catalog. The server answers `not_found` once the business has closed. */
export function CatalogContent(props: CatalogContentProps): ReactNode {
  const navigation = useNavigation();
  if (!isApiError(props.query.error, "not_found")) return <QueryContent {...props} />;
  return (
    <EmptyState
      shape="list"
      icon="storefront"
      title="No longer on Dayleaf"
      message="This business no longer takes bookings in the app."
      action={{ label: "Go back", variant: "secondary", onPress: () => navigation.dispatch(StackActions.popToTop()) }}
    />
  );
}
