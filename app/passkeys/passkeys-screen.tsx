import type { ReactNode } from "react";
import { QueryContent } from "@/components/query-content";
import { Button, type ButtonProps } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { ListGroup } from "@/components/ui/list-group";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useDeviceAdapters } from "@/hooks/use-app-environment";
import { useListPasskeysQuery } from "@/lib/api/passkeys";
import { PasskeyRow } from "./passkey-row";
import { usePasskeyRegistration } from "./use-passkey-registration";

const EXPLANATION = "A passkey signs you in with your face, fingerprint or screen lock. Email codes keep working too.";

export function PasskeysScreen(): ReactNode {
  const isSupported = useDeviceAdapters().passkeys.isSupported();
  const passkeysQuery = useListPasskeysQuery();
  const { addPasskey, isAdding } = usePasskeyRegistration();
  const addAction: ButtonProps = {
    label: "Add a passkey",
    icon: "add",
    requiresNetwork: true,
    isDisabled: !isSupported,
    isPending: isAdding,
    onPress: addPasskey,
  };

  return (
    <Screen onRefresh={passkeysQuery.refetch} header={<Header title="Passkeys" />}>
      {!isSupported && <Notice tone="warning" message="Passkeys need a newer version of your phone’s system." />}
      <QueryContent query={passkeysQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              shape="people"
              icon="key"
              title="Sign in without a code"
              message={EXPLANATION}
              action={addAction}
            />
          ) : (
            <>
              <Text color="textSecondary">{EXPLANATION}</Text>
              <ListGroup>
                {items.map((passkey) => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </ListGroup>
              <Button {...addAction} variant="secondary" />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
