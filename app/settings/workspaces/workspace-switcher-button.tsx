import { useState, type ReactNode } from "react";
import { IconButton } from "@/components/ui/icon-button";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { WorkspaceList } from "./workspace-list";

/** A header button that opens the workspace list. It renders nothing for a user who only books appointments. */
export function WorkspaceSwitcherButton(): ReactNode {
  const { memberships } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  if (memberships.length === 0) return null;
  return (
    <>
      <IconButton icon="swap-horiz" label="Switch view" onPress={() => setIsOpen(true)} />
      <Sheet title="Switch view" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <WorkspaceList onNavigate={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
