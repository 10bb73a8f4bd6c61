import type { ReactNode } from "react";
import { Badge } from "@/components/ui/badge";
import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { HeroCard } from "./hero-card";
import type { SetupStep } from "./use-setup-steps";

export function SetupChecklist({ steps }: { steps: SetupStep[] }): ReactNode {
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return (
    <>
      <HeroCard
        overline={`${doneCount} of ${steps.length} done`}
        title="Get ready for clients"
        detail="It takes about two minutes."
        icon="flag"
      />
      <ListGroup>
        {steps.map(({ icon, title, subtitle, isDone, onPress }) => (
          <ListRow
            key={title}
            icon={isDone ? "check-circle" : icon}
            title={title}
            subtitle={isDone ? null : subtitle}
            accessibilityLabel={`${title}, ${isDone ? "done" : "to do"}`}
            trailing={isDone && <Badge label="Done" />}
            onPress={onPress}
          />
        ))}
      </ListGroup>
    </>
  );
}
