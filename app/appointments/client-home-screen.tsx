import type { ReactNode } from "react";
import { TabHeader } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export function ClientHomeScreen(): ReactNode {
  return <Screen header={<TabHeader title="Home" />}>{null}</Screen>;
}
