import type { ReactNode } from "react";
import { ChoiceRow } from "@/components/ui/choice-row";
import { ListGroup } from "@/components/ui/list-group";

interface SeriesScopeChoiceProps {
  followingTitle: string;
  followingSubtitle: string;
  includesFollowing: boolean;
  onChange: (includesFollowing: boolean) => void;
}

/** Asks whether an action applies to one visit of a series or also to the following ones. */
export function SeriesScopeChoice({
  followingTitle,
  followingSubtitle,
  includesFollowing,
  onChange,
}: SeriesScopeChoiceProps): ReactNode {
  return (
    <ListGroup>
      <ChoiceRow role="radio" title="Only this visit" isChecked={!includesFollowing} onPress={() => onChange(false)} />
      <ChoiceRow
        role="radio"
        title={followingTitle}
        subtitle={followingSubtitle}
        isChecked={includesFollowing}
        onPress={() => onChange(true)}
      />
    </ListGroup>
  );
}
