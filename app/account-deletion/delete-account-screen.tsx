import type { ReactNode } from "react";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export function DeleteAccountScreen(): ReactNode {
  return <Screen header={<Header title="Delete account" />}>{null}</Screen>;
}
