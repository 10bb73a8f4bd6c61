import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useMembership } from "@/hooks/use-account";
import { BookingCodePanel } from "./booking-code-panel";

export function BookingCodeScreen(): ReactNode {
  const { business } = useMembership();

  async function copyLink(): Promise<void> {
    await setStringAsync(business.bookingUrl);
    showToast({ message: "Booking link copied." });
  }

  return (
    <Screen header={<Header title="Share with clients" />}>
      <BookingCodePanel business={business} />
      <ListGroup>
        <ListRow
          title="Link for your website or bio"
          subtitle={business.bookingUrl.replace(/^https?:\/\//, "")}
          trailing={<IconButton icon="content-copy" iconSize={20} label="Copy booking link" onPress={copyLink} />}
        />
      </ListGroup>
      <Text variant="secondary" color="textSecondary" align="center">
        {`Clients scan, tap or type it once. After that, ${business.name} is on their home screen in Dayleaf.`}
      </Text>
    </Screen>
  );
}
