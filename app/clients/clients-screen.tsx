import type { ReactNode } from "react";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export function ClientsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Clients" />}>{null}</Screen>;
}
