import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useListPasskeysQuery } from "@/lib/api/passkeys";
import { formatCount } from "@/shared/format/count";

export function PasskeysMenuRow(): ReactNode {
  const navigation = useNavigation();
  const passkeyCount = useListPasskeysQuery().data?.items.length;
  const subtitle = passkeyCount ? formatCount(passkeyCount, "passkey") : "Sign in without a code";
  return <ListRow icon="key" title="Passkeys" subtitle={subtitle} onPress={() => navigation.navigate("Passkeys")} />;
}
