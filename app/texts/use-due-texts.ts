import type { TypedUseQueryHookResult } from "@reduxjs/toolkit/query/react";
import { millisecondsInMinute } from "date-fns/constants";
import { useMembership } from "@/hooks/use-account";
import type { sendAuthorizedRequest } from "@/lib/api/base-query";
import { useListDueTextsQuery } from "@/lib/api/texts";
import type { List } from "@/shared/schemas/common";
import type { DueText } from "@/shared/schemas/due-text";

type DueTextsQuery = TypedUseQueryHookResult<List<DueText>, string, typeof sendAuthorizedRequest>;

/** A text becomes due without any write that a live update could announce, so this polls. */
export function useDueTexts(): DueTextsQuery {
  const { businessId } = useMembership();
  return useListDueTextsQuery(businessId, { pollingInterval: millisecondsInMinute, skipPollingIfUnfocused: true });
}
