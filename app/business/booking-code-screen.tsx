import type { ReactNode } from "react";
import { Header } from "@/components/ui/header";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { useMembership } from "@/hooks/use-account";
import { BookingCodePanel } from "./booking-code-panel";

export function BookingCodeScreen(): ReactNode {
  const { business } = useMembership();
  return (
    <Screen header={<Header title="Share with clients" />}>
      <BookingCodePanel business={business} />
      <Notice
        message={`Clients scan or type this code once. After that, ${business.name} is on their home screen in Dayleaf.`}
      />
    </Screen>
  );
}
